import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useZodForm } from '../../hooks/useZodForm';
import { changeBookingStateBodyReasonMax } from '../../services/api/generated/validation';
import { AppText } from './AppText';
import { Button } from './Button';
import { Chip } from './Chip';
import { FormTextField } from './FormTextField';
import { Row } from './layout';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';

const reasonSchema = z.object({
  reason: z.string().trim().min(1).max(changeBookingStateBodyReasonMax),
});

interface ReasonSheetProps {
  title: string;
  /** Says what will happen and who reads the reason. */
  message?: string;
  submitLabel: string;
  /** Common reasons, which fill the field in one tap. */
  suggestions?: string[];
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSubmit(reason: string): Promise<unknown>;
  onClose(): void;
}

/** Asks for the reason of a rejection, cancellation or suspension. */
export function ReasonSheet({
  title,
  message,
  submitLabel,
  suggestions,
  onSubmit,
  onClose,
}: ReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(reasonSchema, { reason: '' });
  const mutation = useMutation({
    mutationFn: (reason: string) => onSubmit(reason),
    onSuccess: () => onClose(),
  });
  const submit = form.handleSubmit(({ reason }) => mutation.mutate(reason));
  const currentReason = form.watch('reason');
  return (
    <Sheet
      title={title}
      onClose={onClose}
      hasUnsavedChanges={currentReason !== '' && !suggestions?.includes(currentReason)}
    >
      {message ? <AppText color="textSecondary">{message}</AppText> : null}
      {suggestions && (
        <Row $wrap $gap={8}>
          {suggestions.map(suggestion => (
            <Chip
              key={suggestion}
              role="radio"
              label={suggestion}
              isSelected={suggestion === currentReason}
              onPress={() => form.setValue('reason', suggestion, { shouldValidate: true })}
            />
          ))}
        </Row>
      )}
      <FormTextField control={form.control} name="reason" label={t('common.reason')} multiline />
      <ErrorNotice error={mutation.error} onRetry={submit} />
      <Button variant="danger" label={submitLabel} isBusy={mutation.isPending} onPress={submit} />
    </Sheet>
  );
}
