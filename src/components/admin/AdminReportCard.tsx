import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCardAction } from '../../hooks/useCardAction';
import { useFormatter } from '../../hooks/useFormatter';
import { type AdminReport, type AdminUser, type Report, setReportStatus } from '../../services/api';
import { AppText, Band, Button, Card, IconTile, Row, Stack, Tag, TaggedTitle } from '../common';
import { CallButton } from '../ride/CallButton';
import { SuspensionButton } from './SuspensionButton';
import { ADMIN_PATHS } from './useAdminWrite';

export function AdminReportCard({ report, reporter, subject }: AdminReport): ReactElement {
  const { t } = useTranslation();
  const { formatElapsed } = useFormatter();
  return (
    <Card>
      <Row>
        <IconTile icon={Flag} tone={report.status === 'open' ? 'waiting' : 'neutral'} />
        <TaggedTitle
          title={report.subjectName || t('profile.deletedAccount')}
          subtitle={`${t(`profile.role.${subject.role}`)} · ${formatElapsed(report.createdAt)}`}
        >
          {subject.status === 'suspended' && (
            <Tag label={t('admin.suspension.tag')} tone="failed" />
          )}
        </TaggedTitle>
      </Row>
      <Band>
        <AppText>{report.reason}</AppText>
      </Band>
      <Stack $gap={8}>
        <ContactRow label={t('admin.reports.reporter')} account={reporter} />
        <ContactRow label={t('admin.reports.subject')} account={subject} />
      </Stack>
      <Row $gap={8}>
        <SuspensionButton account={subject} />
        <ReportStatusButton report={report} />
      </Row>
    </Card>
  );
}

function ContactRow({ label, account }: { label: string; account: AdminUser }): ReactElement {
  const { t } = useTranslation();
  const { fullName, phone } = account;
  return (
    <Row>
      <Stack accessible $fill $gap={0}>
        <AppText preset="caption" color="textSecondary">
          {label}
        </AppText>
        <AppText preset="label">{fullName || t('profile.deletedAccount')}</AppText>
      </Stack>
      {phone !== null && <CallButton name={fullName} phone={phone} />}
    </Row>
  );
}

function ReportStatusButton({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const isOpen = report.status === 'open';
  const { run, isPending } = useCardAction({
    sendRequest: () => setReportStatus(report.id, { status: isOpen ? 'closed' : 'open' }),
    successMessage: t(`admin.audit.action.${isOpen ? 'report_closed' : 'report_reopened'}`),
    stalePaths: ADMIN_PATHS,
  });
  return (
    <Button
      isCompact
      flex={1}
      variant={isOpen ? 'primary' : 'outline'}
      label={t(isOpen ? 'admin.reports.close' : 'admin.reports.reopen')}
      accessibilityHint={report.subjectName}
      isBusy={isPending}
      onPress={run}
    />
  );
}
