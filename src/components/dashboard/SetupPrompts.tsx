import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BookingKind, ProviderDashboard } from '../../services/api';
import { MenuRow, SectionHeader } from '../common';

/** Leads a new provider to the hours and catalog that it still lacks. */
export function SetupPrompts({
  kind,
  dashboard,
}: {
  kind: BookingKind;
  dashboard: ProviderDashboard;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasSlots = kind === 'appointment';
  const needsCatalog = !dashboard.hasCatalog && kind !== 'ambulance';
  const catalogKey = kind === 'order' ? 'catalog' : 'services';
  if (dashboard.hasHours && !needsCatalog) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('booking.setup.title')} />
      {!dashboard.hasHours && (
        <MenuRow
          icon={Clock}
          title={t('booking.setup.hours')}
          subtitle={t(hasSlots ? 'booking.setup.slotsHint' : 'booking.setup.hoursHint')}
          onPress={() => navigation.navigate('SlotEditor')}
        />
      )}
      {needsCatalog && (
        <MenuRow
          icon={Package}
          title={t(`booking.setup.${catalogKey}`)}
          subtitle={t(`booking.setup.${catalogKey}Hint`)}
          onPress={() => navigation.navigate('ProviderTabs', { screen: 'Catalog' })}
        />
      )}
    </>
  );
}
