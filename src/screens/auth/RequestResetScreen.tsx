import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { Button, ErrorNotice, FormTextField, Illustration } from '../../components/common';
import { useZodForm } from '../../hooks/useZodForm';
import type { ScreenProps } from '../../routes/types';
import { type ResetRequest, useRequestPasswordReset } from '../../services/api';
import { phoneSchema } from '../../utils/validation';

const formSchema = z.object({ phone: phoneSchema });

export function RequestResetScreen({
  navigation,
  route,
}: ScreenProps<'RequestReset'>): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useZodForm(formSchema, route.params);
  const openConfirmation = (request: ResetRequest): void =>
    navigation.navigate('ConfirmReset', request);
  const reset = useRequestPasswordReset({
    mutation: { onSuccess: (_, { data }) => openConfirmation(data) },
  });
  const submitForm = handleSubmit(data => reset.mutate({ data }));
  return (
    <AuthLayout title={t('auth.reset.title')} subtitle={t('auth.reset.subtitle')}>
      <Illustration icon={KeyRound} />
      <FormTextField control={control} name="phone" kind="phone" label={t('common.phone')} />
      <ErrorNotice error={reset.error} onRetry={submitForm} />
      <Button label={t('auth.reset.send')} isBusy={reset.isPending} onPress={submitForm} />
      {/* The system may end the app while the user reads the email, and a new request voids that code. */}
      <Button
        isCompact
        variant="text"
        label={t('auth.reset.hasCode')}
        onPress={handleSubmit(openConfirmation)}
      />
    </AuthLayout>
  );
}
