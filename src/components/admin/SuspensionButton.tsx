import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCardAction } from '../../hooks/useCardAction';
import { type AdminUser, setUserStatus } from '../../services/api';
import { Button, ReasonSheet } from '../common';
import { ADMIN_PATHS, useAdminWrite } from './useAdminWrite';

/** Suspend for an active account and Reinstate for a suspended one. An account without a phone has neither. */
export function SuspensionButton({ account }: { account: AdminUser }): ReactElement | null {
  if (account.phone === null) {
    return null;
  }
  const props = { userId: account.id, name: account.providerName ?? account.fullName };
  return account.status === 'active' ? (
    <SuspendButton {...props} />
  ) : (
    <ReinstateButton {...props} />
  );
}

interface StatusButtonProps {
  userId: string;
  name: string;
}

function SuspendButton({ userId, name }: StatusButtonProps): ReactElement {
  const { t } = useTranslation();
  const completeWrite = useAdminWrite();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const suspendAccount = (reason: string): Promise<void> =>
    completeWrite(
      setUserStatus(userId, { status: 'suspended', reason }),
      t('admin.audit.action.account_suspended'),
    );
  return (
    <>
      <Button
        isCompact
        flex={1}
        variant="dangerOutline"
        label={t('admin.suspension.suspend')}
        accessibilityHint={name}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ReasonSheet
          title={t('admin.suspension.title', { name })}
          message={t('admin.suspension.message')}
          suggestions={t('admin.suspension.reasons', { returnObjects: true })}
          submitLabel={t('admin.suspension.suspend')}
          onSubmit={suspendAccount}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function ReinstateButton({ userId, name }: StatusButtonProps): ReactElement {
  const { t } = useTranslation();
  const label = t('admin.suspension.reinstate');
  const { run, isPending } = useCardAction({
    sendRequest: () => setUserStatus(userId, { status: 'active' }),
    confirmation: {
      title: t('admin.suspension.reinstateTitle', { name }),
      message: t('admin.suspension.reinstateMessage'),
      confirmLabel: label,
    },
    successMessage: t('admin.audit.action.account_reinstated'),
    stalePaths: ADMIN_PATHS,
  });
  return (
    <Button
      isCompact
      flex={1}
      variant="outline"
      label={label}
      accessibilityHint={name}
      isBusy={isPending}
      onPress={run}
    />
  );
}
