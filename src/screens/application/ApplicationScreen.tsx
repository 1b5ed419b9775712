import Building from 'lucide-react-native/icons/building';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApplicationStatus } from '../../components/application/ApplicationStatus';
import { ApplicationSubmission } from '../../components/application/ApplicationSubmission';
import { OpenBookingsRow } from '../../components/application/OpenBookingsRow';
import { LanguagePicker } from '../../components/auth/LanguagePicker';
import { AppText, Button, Card, Header, MenuRow, Screen } from '../../components/common';
import { SignOutButton } from '../../components/profile/SignOutButton';
import { useUser } from '../../contexts/UserContext';
import type { ScreenProps } from '../../routes/types';
import { useGetMe } from '../../services/api';
import { useAppSelector } from '../../store';

/** The first screen of a provider or driver who is not verified. On approval the root gate replaces it. */
export function ApplicationScreen({ navigation }: ScreenProps<'Application'>): ReactElement {
  const { t } = useTranslation();
  const { provider, driver } = useUser();
  const query = useGetMe();
  const unsentApplication = useAppSelector(state => state.registration.unsentApplication);
  return (
    <Screen
      header={<Header title={provider?.name ?? t('auth.application.title')} hasBack={false} />}
      query={query}
    >
      {provider && <OpenBookingsRow />}
      <Card>
        {unsentApplication ? (
          <ApplicationSubmission application={unsentApplication} />
        ) : (
          <ApplicationStatus />
        )}
      </Card>
      {driver && (
        <MenuRow
          icon={Building}
          title={t('auth.fleet.label')}
          onPress={() => navigation.navigate('FleetLink')}
        />
      )}
      <MenuRow
        icon={UserRound}
        title={t('auth.menu.account')}
        onPress={() => navigation.navigate('Account')}
      />
      <Card>
        <AppText color="textSecondary" align="center">
          {t('auth.welcome.language')}
        </AppText>
        <LanguagePicker />
      </Card>
      <SignOutButton />
      <Button
        isCompact
        variant="dangerText"
        label={t('auth.menu.deleteAccount')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Screen>
  );
}
