import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApplicationEditor, FormSection } from '../../components/application/ApplicationEditor';
import { toDriverApplication } from '../../components/application/applicationMapping';
import { DriverBaseFields } from '../../components/application/PositionFields';
import { VehicleFields } from '../../components/application/VehicleFields';
import { useGetMyDriver } from '../../services/api';

export function EditDriverScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useGetMyDriver({ query: { select: toDriverApplication } });
  return (
    <ApplicationEditor title={t('profile.menu.EditDriver')} query={query}>
      <FormSection title={t('auth.step.vehicle')}>
        <VehicleFields />
      </FormSection>
      <FormSection title={t('auth.stepTitle.work')}>
        <DriverBaseFields />
      </FormSection>
    </ApplicationEditor>
  );
}
