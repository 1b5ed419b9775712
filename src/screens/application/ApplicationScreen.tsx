import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApplicationStatus } from '../../components/application/ApplicationStatus';
import { ApplicationSubmission } from '../../components/application/ApplicationSubmission';
import { OpenBookingsRow } from '../../components/application/OpenBookingsRow';
import { Card, ErrorNotice, Header, Screen } from '../../components/common';
import { MenuRows } from '../../components/profile/MenuRows';
import { settingsRoutes } from '../../components/profile/profileMenu';
import { SignOutButton } from '../../components/profile/SignOutButton';
import { useUser } from '../../contexts/UserContext';
import { useGetMe } from '../../services/api';
import { useAppSelector } from '../../store';

/** The first screen of a provider or driver who is not verified. On approval the root gate replaces it. */
export function ApplicationScreen(): ReactElement {
  const { t } = useTranslation();
  const { provider, driver } = useUser();
  const query = useGetMe();
  const unsentApplication = useAppSelector(state => state.registration.unsentApplication);
  return (
    <Screen
      header={<Header title={provider?.name ?? t('auth.application.title')} hasBack={false} />}
      query={query}
    >
      {/* The stored status stays on screen. With a cached response, the banner reports the failure. */}
      {!query.data && !unsentApplication && (
        <ErrorNotice error={query.error} onRetry={query.refetch} />
      )}
      {provider && <OpenBookingsRow />}
      <Card>
        {unsentApplication ? (
          <ApplicationSubmission application={unsentApplication} />
        ) : (
          <ApplicationStatus />
        )}
      </Card>
      <MenuRows routes={driver ? ['FleetLink', ...settingsRoutes] : settingsRoutes} />
      <SignOutButton />
    </Screen>
  );
}
