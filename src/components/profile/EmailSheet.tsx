import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlerts } from '../../contexts/AlertContext';
import { useStoreUser } from '../../hooks/useStoreUser';
import { useZodForm } from '../../hooks/useZodForm';
import {
  type EmailChange,
  requestEmailChange,
  useConfirmEmailChange,
  useRequestEmailChange,
} from '../../services/api';
import { requestEmailChangeBody } from '../../services/api/generated/validation';
import { CodeForm } from '../auth/CodeForm';
import { emailSchema } from '../auth/credentialSchemas';
import { Button, ErrorNotice, FormTextField, Sheet } from '../common';

const emailChangeSchema = requestEmailChangeBody.extend({ email: emailSchema });

/** Asks for the new address and the password, and then for the code that was sent to that address. */
export function EmailSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(emailChangeSchema, { email: '', currentPassword: '' });
  const request = useRequestEmailChange();
  const submitForm = form.handleSubmit(data => request.mutate({ data }));
  return (
    <Sheet
      title={t('profile.account.changeEmail')}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
    >
      {request.isSuccess ? (
        <>
          <EmailCodeForm change={request.variables.data} onConfirmed={onClose} />
          <Button variant="text" label={t('auth.code.changeDetails')} onPress={request.reset} />
        </>
      ) : (
        <>
          <FormTextField
            control={form.control}
            name="email"
            kind="email"
            label={t('profile.account.newEmail')}
            hint={t('profile.account.newEmailHint')}
          />
          <FormTextField
            control={form.control}
            name="currentPassword"
            kind="password"
            label={t('profile.account.currentPassword')}
          />
          <ErrorNotice error={request.error} onRetry={submitForm} />
          <Button label={t('auth.reset.send')} isBusy={request.isPending} onPress={submitForm} />
        </>
      )}
    </Sheet>
  );
}

interface EmailCodeFormProps {
  change: EmailChange;
  onConfirmed(): void;
}

function EmailCodeForm({ change, onConfirmed }: EmailCodeFormProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useAlerts();
  const storeUser = useStoreUser();
  const confirmation = useConfirmEmailChange({
    mutation: {
      async onSuccess(user) {
        await storeUser(user);
        showToast(t('profile.account.emailChanged'));
        onConfirmed();
      },
    },
  });
  return (
    <CodeForm
      message={t('auth.code.sentTo', { email: change.email })}
      isSubmitting={confirmation.isPending}
      error={confirmation.error}
      onSubmit={code => confirmation.mutate({ data: { code } })}
      onResend={() => requestEmailChange(change)}
    />
  );
}
