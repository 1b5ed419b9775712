import CarFront from 'lucide-react-native/icons/car-front';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Header, Screen } from '../../components/common';
import { DeleteAccountRow } from '../../components/profile/DeleteAccountRow';
import { FactRow } from '../../components/profile/FactRow';
import { useOptionalUser } from '../../contexts/UserContext';

const TOPICS = [
  { name: 'bookings', icon: Lock },
  { name: 'drivers', icon: CarFront },
  { name: 'location', icon: MapPin },
  { name: 'reviews', icon: EyeOff },
  { name: 'admins', icon: ShieldCheck },
  { name: 'alerts', icon: Mail },
  { name: 'device', icon: Smartphone },
] as const;

/** Also opens signed out, from registration. */
export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useOptionalUser();
  return (
    <Screen header={<Header title={t('profile.menu.Privacy')} />}>
      {TOPICS.map(({ name, icon }) => (
        <Card key={name}>
          <FactRow
            icon={icon}
            title={t(`profile.privacy.${name}.title`)}
            text={t(`profile.privacy.${name}.text`)}
          />
        </Card>
      ))}
      {user && <DeleteAccountRow />}
    </Screen>
  );
}
