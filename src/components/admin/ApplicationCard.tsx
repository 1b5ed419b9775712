import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCardAction } from '../../hooks/useCardAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useLanguage } from '../../hooks/useLanguage';
import type { Category, Driver, Provider, VerificationDecision } from '../../services/api';
import { colors } from '../../styles/theme';
import { translateAreaName } from '../../utils/areas';
import { formatPhone } from '../../utils/phone';
import {
  AppText,
  Band,
  Button,
  Card,
  CategoryTile,
  DetailRow,
  type Icon,
  ReasonSheet,
  Row,
  Stack,
  Tag,
  TaggedTitle,
} from '../common';
import { PhotoThumbnail } from '../photo/PhotoThumbnail';
import { ADMIN_PATHS, useAdminWrite } from './useAdminWrite';

interface DecisionButtonsProps {
  name: string;
  application: Provider | Driver;
  sendDecision(id: string, decision: VerificationDecision): Promise<unknown>;
}

interface ApplicationCardProps extends DecisionButtonsProps {
  category: Category;
  /** The provider's category or the driver's type. */
  kindName: string;
  /** The address or the vehicle. */
  detail: { icon: Icon; text: string };
}

/** A pending application: the evidence and the decision. */
export function ApplicationCard({
  category,
  kindName,
  detail,
  ...decisionProps
}: ApplicationCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatElapsed } = useFormatter();
  const language = useLanguage();
  const { city, licenseNo, licensePhotoUrl, phone, submittedAt } = decisionProps.application;
  return (
    <Card>
      <Row>
        <CategoryTile category={category} />
        <TaggedTitle
          title={decisionProps.name}
          subtitle={`${kindName} · ${translateAreaName(city, language)}`}
        >
          <Tag label={t('admin.verification.pending')} tone="waiting" />
        </TaggedTitle>
      </Row>
      <Row>
        <PhotoThumbnail
          url={licensePhotoUrl}
          label={t('admin.verification.photo')}
          caption={`${decisionProps.name} · ${licenseNo}`}
          size={84}
        />
        <Stack $fill $gap={6}>
          <DetailRow label={t('admin.verification.license')} value={licenseNo} />
          <DetailRow label={t('admin.phone')} value={formatPhone(phone)} />
          <DetailRow label={t('admin.verification.applied')} value={formatElapsed(submittedAt)} />
        </Stack>
      </Row>
      <Band $gap={8}>
        <detail.icon size={16} color={colors.primary} />
        <Stack $fill>
          <AppText>{detail.text}</AppText>
        </Stack>
      </Band>
      <DecisionButtons {...decisionProps} />
    </Card>
  );
}

function DecisionButtons({ name, application, sendDecision }: DecisionButtonsProps): ReactElement {
  const { t } = useTranslation();
  const completeWrite = useAdminWrite();
  const [isRejecting, setIsRejecting] = useState(false);
  const { id, submittedAt } = application;
  const approval = useCardAction({
    sendRequest: () => sendDecision(id, { status: 'verified', submittedAt }),
    successMessage: t('admin.verification.approved', { name }),
    stalePaths: ADMIN_PATHS,
  });
  const rejectApplication = (reason: string): Promise<void> =>
    completeWrite(
      sendDecision(id, { status: 'rejected', reason, submittedAt }),
      t('admin.verification.rejected', { name }),
    );
  return (
    <Row $gap={8}>
      <Button
        isCompact
        flex={2}
        variant="outline"
        label={t('admin.verification.reject')}
        accessibilityHint={name}
        isDisabled={approval.isPending}
        onPress={() => setIsRejecting(true)}
      />
      <Button
        isCompact
        flex={3}
        label={t('admin.verification.approve')}
        accessibilityHint={name}
        isBusy={approval.isPending}
        onPress={approval.run}
      />
      {isRejecting && (
        <ReasonSheet
          title={t('admin.verification.rejectTitle', { name })}
          message={t('admin.verification.rejectMessage')}
          suggestions={t('admin.verification.rejectReasons', { returnObjects: true })}
          submitLabel={t('admin.verification.reject')}
          onSubmit={rejectApplication}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </Row>
  );
}
