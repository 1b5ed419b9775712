import { useQueryClient } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAlerts } from '../../contexts/AlertContext';
import { useCreateMutation } from '../../hooks/useCreateMutation';
import { useInvalidatePaths } from '../../hooks/useInvalidatePaths';
import { useZodForm } from '../../hooks/useZodForm';
import { createReport, type Report, type ReportUpdate, updateReport } from '../../services/api';
import {
  createReportBody,
  createReportBodyReasonMax,
} from '../../services/api/generated/validation';
import { prefetchFirstPage } from '../../services/api/offlineQueries';
import { ownReportsRequest } from '../../services/api/pagedRequests';
import { withTrim } from '../../utils/validation';
import { CountedTextField, FormSheet, Notice } from '../common';

const reportSchema = z.object({ reason: withTrim(createReportBody.shape.reason) });

/** Needs one of providerId, driverId and report. */
interface ReportSheetProps {
  providerId?: string;
  driverId?: string;
  /** The report to edit. */
  report?: Report;
  subjectName: string;
  onClose(): void;
}

export function ReportSheet({
  providerId,
  driverId,
  report,
  subjectName,
  onClose,
}: ReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useAlerts();
  const queryClient = useQueryClient();
  const invalidatePaths = useInvalidatePaths();
  const form = useZodForm(reportSchema, { reason: report?.reason ?? '' });
  const mutation = useCreateMutation<ReportUpdate, Report>(
    (input, options) =>
      report
        ? updateReport(report.id, input)
        : createReport({ ...input, providerId, driverId }, options),
    {
      reconcile: ({ id }, input) => updateReport(id, input),
      async onSuccess() {
        await invalidatePaths(['/me/reports']);
        void prefetchFirstPage(queryClient, ownReportsRequest);
        showToast(t('review.report.sent'));
        onClose();
      },
    },
  );
  return (
    <FormSheet
      title={t('review.report.title', { name: subjectName })}
      submitLabel={t('review.report.send')}
      hasUnsavedChanges={form.formState.isDirty}
      mutation={mutation}
      onSubmit={form.handleSubmit(input => mutation.mutate(input))}
      onClose={onClose}
    >
      <CountedTextField
        control={form.control}
        name="reason"
        label={t('review.report.reason')}
        placeholder={t('review.report.reasonExample')}
        characterLimit={createReportBodyReasonMax}
      />
      <Notice icon={Lock} message={t('review.report.confidential')} />
    </FormSheet>
  );
}
