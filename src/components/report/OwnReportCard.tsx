import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { deleteReport, type Report } from '../../services/api';
import { AppText, Card, Row, Stack, Tag } from '../common';
import { RecordActions } from '../profile/RecordActions';
import { ReportSheet } from './ReportSheet';

/** A report as its author sees it, with Edit and Delete. */
export function OwnReportCard({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const [isEditing, setIsEditing] = useState(false);
  const subjectName = report.subjectName || t('profile.deletedAccount');
  return (
    <Card>
      <Row>
        <Stack $fill $gap={4}>
          <AppText preset="heading">{subjectName}</AppText>
          <Row $wrap $gap={8}>
            <Tag
              label={t(`review.report.status.${report.status}`)}
              tone={report.status === 'open' ? 'waiting' : 'neutral'}
            />
            <AppText preset="caption" color="textSecondary">
              {formatRelativeDate(report.createdAt)}
            </AppText>
          </Row>
        </Stack>
        <RecordActions
          recordName={subjectName}
          deleteTitle={t('review.report.deleteTitle')}
          deleteMessage={t('review.report.deleteMessage')}
          stalePaths={['/me/reports']}
          onEdit={() => setIsEditing(true)}
          deleteRecord={() => deleteReport(report.id)}
        />
      </Row>
      <AppText>{report.reason}</AppText>
      {isEditing && (
        <ReportSheet
          report={report}
          subjectName={subjectName}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Card>
  );
}
