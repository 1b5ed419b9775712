import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlerts } from '../../contexts/AlertContext';
import { useZodForm } from '../../hooks/useZodForm';
import { useChangePassword } from '../../services/api';
import { changePasswordBody } from '../../services/api/generated/validation';
import { passwordSchema } from '../auth/credentialSchemas';
import { FormSheet, FormTextField } from '../common';

const passwordChangeSchema = changePasswordBody.extend({ newPassword: passwordSchema });

export function PasswordSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useAlerts();
  const form = useZodForm(passwordChangeSchema, { currentPassword: '', newPassword: '' });
  const mutation = useChangePassword({
    mutation: {
      onSuccess() {
        showToast(t('profile.account.passwordChanged'));
        onClose();
      },
    },
  });
  return (
    <FormSheet
      title={t('profile.account.changePassword')}
      hasUnsavedChanges={form.formState.isDirty}
      mutation={mutation}
      onSubmit={form.handleSubmit(data => mutation.mutate({ data }))}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="currentPassword"
        kind="password"
        label={t('profile.account.currentPassword')}
      />
      <FormTextField
        control={form.control}
        name="newPassword"
        kind="newPassword"
        label={t('auth.newPassword')}
        hint={t('profile.account.newPasswordHint')}
      />
    </FormSheet>
  );
}
