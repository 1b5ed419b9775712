import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useUser } from '../../contexts/UserContext';
import { useStoreUser } from '../../hooks/useStoreUser';
import { useZodForm } from '../../hooks/useZodForm';
import { useUpdateMe } from '../../services/api';
import { updateMeBody } from '../../services/api/generated/validation';
import { withTrim } from '../../utils/validation';
import { FormSheet, FormTextField } from '../common';

const nameSchema = z.object({ fullName: withTrim(updateMeBody.shape.fullName.unwrap()) });

export function NameSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { fullName } = useUser();
  const storeUser = useStoreUser();
  const form = useZodForm(nameSchema, { fullName });
  const mutation = useUpdateMe({
    mutation: {
      async onSuccess(user) {
        await storeUser(user);
        onClose();
      },
    },
  });
  return (
    <FormSheet
      title={t('profile.account.changeName')}
      hasUnsavedChanges={form.formState.isDirty}
      mutation={mutation}
      onSubmit={form.handleSubmit(data => mutation.mutate({ data }))}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="fullName"
        kind="name"
        label={t('auth.fullName')}
      />
    </FormSheet>
  );
}
