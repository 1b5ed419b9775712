import Archive from 'lucide-react-native/icons/archive';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ErrorNotice, FormTextField, Header, Screen } from '../../components/common';
import { FactRow } from '../../components/profile/FactRow';
import { useAlerts } from '../../contexts/AlertContext';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useUser } from '../../contexts/UserContext';
import { useZodForm } from '../../hooks/useZodForm';
import { useDeleteAccount } from '../../services/api';
import { deleteAccountBody } from '../../services/api/generated/validation';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { confirm, showToast } = useAlerts();
  const { signOut } = useRuntime();
  const form = useZodForm(deleteAccountBody, { password: '' });
  const deletion = useDeleteAccount({
    mutation: {
      async onSuccess() {
        showToast(t('profile.deletion.done'));
        await signOut();
      },
    },
  });
  const submitForm = form.handleSubmit(async data => {
    const isConfirmed = await confirm({
      title: t('profile.deletion.confirmTitle'),
      message: t('profile.deletion.confirmMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate({ data });
    }
  });
  const footer = (
    <>
      <ErrorNotice error={deletion.error} onRetry={submitForm} />
      <Button
        variant="danger"
        label={t('profile.deletion.submit')}
        isBusy={deletion.isPending}
        onPress={submitForm}
      />
    </>
  );
  return (
    <Screen header={<Header title={t('profile.deletion.title')} />} footer={footer}>
      <DeletionEffects />
      <FormTextField
        control={form.control}
        name="password"
        kind="password"
        label={t('profile.account.currentPassword')}
        hint={t('profile.deletion.passwordHint')}
      />
    </Screen>
  );
}

function DeletionEffects(): ReactElement {
  const { t } = useTranslation();
  const { role } = useUser();
  return (
    <Card>
      {role !== 'admin' && (
        <FactRow
          icon={CalendarX}
          tone="failed"
          title={t('profile.deletion.cancelled.title')}
          text={t(`profile.deletion.cancelled.${role === 'driver' ? 'job' : 'bookings'}`)}
        />
      )}
      <FactRow
        icon={Eraser}
        tone="failed"
        title={t('profile.deletion.erased.title')}
        text={t(`profile.deletion.erased.${role}`)}
      />
      <FactRow
        icon={Archive}
        title={t('profile.deletion.kept.title')}
        text={t(`profile.deletion.kept.${role}`)}
      />
    </Card>
  );
}
