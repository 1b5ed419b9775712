import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { CodeField } from '../../components/auth/CodeField';
import { codeSchema, passwordSchema } from '../../components/auth/credentialSchemas';
import { ResendCodeButton } from '../../components/auth/ResendCodeButton';
import { AppText, Button, ErrorNotice, FormTextField } from '../../components/common';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useZodForm } from '../../hooks/useZodForm';
import type { ScreenProps } from '../../routes/types';
import { requestPasswordReset, useConfirmPasswordReset } from '../../services/api';
import { formatPhone } from '../../utils/phone';

const formSchema = z.object({ code: codeSchema, password: passwordSchema });

export function ConfirmResetScreen({ route }: ScreenProps<'ConfirmReset'>): ReactElement {
  const { phone } = route.params;
  const { t } = useTranslation();
  const { signIn } = useRuntime();
  const { control, handleSubmit, setFocus } = useZodForm(formSchema, { code: '', password: '' });
  const { field, fieldState } = useController({ control, name: 'code' });
  const confirmation = useConfirmPasswordReset({ mutation: { onSuccess: signIn } });
  const submitForm = handleSubmit(values => confirmation.mutate({ data: { ...values, phone } }));
  return (
    <AuthLayout title={t('auth.code.title')} subtitle={t('auth.code.subtitle')}>
      <AppText color="textSecondary">
        {t('auth.reset.sentTo', { phone: formatPhone(phone) })}
      </AppText>
      <CodeField
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onComplete={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        kind="newPassword"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint')}
      />
      <ErrorNotice error={confirmation.error} onRetry={submitForm} />
      <Button label={t('auth.reset.submit')} isBusy={confirmation.isPending} onPress={submitForm} />
      <ResendCodeButton onResend={() => requestPasswordReset({ phone })} />
    </AuthLayout>
  );
}
