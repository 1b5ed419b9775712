import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { useBookAgain } from '../../hooks/useBookAgain';
import { useCallPhone } from '../../hooks/useCallPhone';
import { useOpenMap } from '../../hooks/useOpenMap';
import type { Booking } from '../../services/api';
import type { Coordinates } from '../../services/platform/types';
import {
  getOtherPartyPhone,
  hasDeletedProvider,
  isAtProvider,
  isFinished,
} from '../../utils/bookingStatus';
import type { Icon, LabeledAction } from '../common';

interface Shortcut extends LabeledAction {
  icon: Icon;
}

/** Returns where booking's viewer has to go, if anywhere. */
function getTravelTarget(booking: Booking): Coordinates | undefined {
  if (isFinished(booking) || booking.kind === 'tourism') {
    return undefined;
  }
  if (booking.viewer === 'client') {
    return isAtProvider(booking) ? booking.provider : undefined;
  }
  return isAtProvider(booking) ? undefined : booking.address;
}

/** Returns what the viewer can do next without changing the booking's state. */
export function useShortcuts(booking: Booking): Shortcut[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openMap = useOpenMap();
  const callPhone = useCallPhone();
  const bookAgain = useBookAgain();
  const { id: bookingId, allowedActions, providerId } = booking;
  const phone = getOtherPartyPhone(booking);
  const target = getTravelTarget(booking);
  const shortcuts: Shortcut[] = [];

  function addShortcut(icon: Icon, label: string, onPress: () => void): void {
    shortcuts.push({ icon, label, onPress });
  }

  if (allowedActions.includes('request_ride')) {
    addShortcut(CarTaxiFront, t('booking.shortcut.ride'), () =>
      navigation.navigate('RequestRide', { bookingId, purpose: 'outbound' }),
    );
  }
  if (allowedActions.includes('request_return_ride')) {
    addShortcut(CarTaxiFront, t('ride.request.return'), () =>
      navigation.navigate('RequestRide', { bookingId, purpose: 'return' }),
    );
  }
  if (phone) {
    // Under a delivery's driver, a plain "Call" would seem to reach the driver.
    const clientLabel = t(booking.kind === 'order' ? 'booking.shortcut.callSeller' : 'common.call');
    addShortcut(
      Phone,
      booking.viewer === 'client' ? clientLabel : t('booking.shortcut.callClient'),
      () => callPhone(phone),
    );
  }
  if (target) {
    addShortcut(Navigation, t('booking.shortcut.directions'), () => openMap(target));
  }
  if (allowedActions.includes('reschedule')) {
    addShortcut(CalendarClock, t('booking.shortcut.reschedule'), () =>
      navigation.navigate('Reschedule', { bookingId }),
    );
  }
  if (
    booking.viewer === 'client' &&
    booking.kind === 'appointment' &&
    isFinished(booking) &&
    !hasDeletedProvider(booking) &&
    providerId
  ) {
    addShortcut(CalendarPlus, t('booking.shortcut.bookAgain'), () =>
      bookAgain(providerId, booking),
    );
  }
  return shortcuts;
}
