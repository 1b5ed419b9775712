import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../contexts/UserContext';
import { Notice } from '../common';

/** The admin's reason while the user's application is rejected, and nothing otherwise. */
export function RejectionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { provider, driver } = useUser();
  const application = provider ?? driver;
  if (application?.status !== 'rejected' || !application.statusReason) {
    return null;
  }
  return (
    <Notice
      tone="failed"
      message={t('auth.application.reason', { reason: application.statusReason })}
    />
  );
}
