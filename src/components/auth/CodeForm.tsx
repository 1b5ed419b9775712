import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useZodForm } from '../../hooks/useZodForm';
import { AppText, Button, ErrorNotice, Stack } from '../common';
import { CodeField } from './CodeField';
import { codeSchema } from './credentialSchemas';
import { ResendCodeButton, type ResendCodeButtonProps } from './ResendCodeButton';

const formSchema = z.object({ code: codeSchema });

interface CodeFormProps extends ResendCodeButtonProps {
  /** Says where the code was sent. */
  message: string;
  onSubmit(code: string): void;
  isSubmitting: boolean;
  error: unknown;
}

/** Takes an emailed code, and submits it as soon as it is complete. */
export function CodeForm({
  message,
  onSubmit,
  isSubmitting,
  error,
  ...resendProps
}: CodeFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useZodForm(formSchema, { code: '' });
  const { field, fieldState } = useController({ control, name: 'code' });
  const submitCode = handleSubmit(({ code }) => onSubmit(code));
  return (
    <Stack>
      <AppText color="textSecondary">{message}</AppText>
      <CodeField
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onComplete={isSubmitting ? undefined : () => submitCode()}
      />
      <ErrorNotice error={error} onRetry={submitCode} />
      <Button label={t('common.confirm')} isBusy={isSubmitting} onPress={submitCode} />
      <ResendCodeButton {...resendProps} />
    </Stack>
  );
}
