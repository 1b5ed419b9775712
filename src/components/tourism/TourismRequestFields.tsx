import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { Attachments } from '../../hooks/useAttachments';
import type { ProviderDetail } from '../../services/api';
import { getToday } from '../../utils/calendar';
import {
  AppText,
  Card,
  CategoryTile,
  Chip,
  Divider,
  FormTextField,
  Row,
  TitleBlock,
} from '../common';
import { AttachmentField } from '../photo/AttachmentField';
import { FormDateField } from './FormDateField';
import type { tourismRequestSchema } from './schemas';

const MAX_SUGGESTION_COUNT = 4;

interface TourismRequestFieldsProps {
  agency: ProviderDetail;
  form: UseFormReturn<
    z.input<typeof tourismRequestSchema>,
    unknown,
    z.output<typeof tourismRequestSchema>
  >;
  attachments: Attachments;
}

export function TourismRequestFields({
  agency,
  form: { control, setValue },
  attachments,
}: TourismRequestFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { treatment, travelStartDate } = useWatch({ control });
  const suggestions = agency.catalog.items.slice(0, MAX_SUGGESTION_COUNT);
  return (
    <>
      <Card>
        <Row>
          <CategoryTile category={agency.category} photoUrl={agency.photoUrl} />
          <TitleBlock title={agency.name} subtitle={t('tourism.intro')} />
        </Row>
        <Divider />
        <FormTextField
          control={control}
          name="treatment"
          label={t('tourism.treatment')}
          placeholder={t('tourism.treatmentExample')}
        />
        {suggestions.length > 0 && (
          <Row $wrap $gap={8}>
            {suggestions.map(({ id, name }) => (
              <Chip
                key={id}
                role="radio"
                label={name}
                isSelected={name === treatment}
                onPress={() =>
                  setValue('treatment', name, { shouldDirty: true, shouldValidate: true })
                }
              />
            ))}
          </Row>
        )}
      </Card>
      <Card>
        <AppText role="heading" preset="heading">
          {t('tourism.trip')}
        </AppText>
        <FormTextField
          control={control}
          name="destinationFacility"
          label={t('tourism.facility')}
          hint={t('tourism.facilityHint')}
          autoCapitalize="words"
        />
        <FormDateField
          control={control}
          name="travelStartDate"
          dependentName="travelEndDate"
          label={t('tourism.departure')}
          minimumDate={getToday()}
        />
        <FormDateField
          control={control}
          name="travelEndDate"
          label={t('tourism.return')}
          minimumDate={travelStartDate || getToday()}
        />
        <FormTextField
          control={control}
          name="partySize"
          kind="integer"
          label={t('tourism.partySize')}
          hint={t('tourism.partySizeHint')}
        />
      </Card>
      <Card>
        <AppText role="heading" preset="heading">
          {t('tourism.forAgency')}
        </AppText>
        <FormTextField
          control={control}
          name="notes"
          label={t('booking.notes.label')}
          isOptional
          multiline
        />
        <AttachmentField attachments={attachments} label={t('tourism.reports')} isOptional />
      </Card>
    </>
  );
}
