import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { CodeForm } from '../../components/auth/CodeForm';
import { Button } from '../../components/common';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { ScreenProps } from '../../routes/types';
import { hasErrorCode, resendCode, useVerifyRegistration } from '../../services/api';

export function VerifyRegistrationScreen({
  navigation,
  route,
}: ScreenProps<'VerifyRegistration'>): ReactElement {
  const { registrationId, phone, email, sentAt } = route.params;
  const { t } = useTranslation();
  const { signIn } = useRuntime();
  const verification = useVerifyRegistration({ mutation: { onSuccess: signIn } });
  // After a lost response the account exists, and its registration no longer does.
  const secondaryAction = hasErrorCode(verification.error, 'registration_expired')
    ? { label: t('auth.signIn.action'), onPress: () => navigation.replace('SignIn', { phone }) }
    : { label: t('auth.code.changeDetails'), onPress: () => navigation.popTo('Register') };
  return (
    <AuthLayout
      title={t('auth.code.title')}
      subtitle={t('auth.code.subtitle')}
      footer={<Button variant="text" {...secondaryAction} />}
    >
      <CodeForm
        message={t('auth.code.sentTo', { email })}
        sentAt={sentAt}
        isSubmitting={verification.isPending}
        error={verification.error}
        onSubmit={code => verification.mutate({ data: { registrationId, code } })}
        onResend={() => resendCode({ registrationId })}
      />
    </AuthLayout>
  );
}
