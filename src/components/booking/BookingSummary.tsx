import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Hospital from 'lucide-react-native/icons/hospital';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingText } from '../../hooks/useBookingText';
import { useFormatter } from '../../hooks/useFormatter';
import { useLanguage } from '../../hooks/useLanguage';
import type { Booking } from '../../services/api';
import { translateAreaName } from '../../utils/areas';
import {
  getBookingStatus,
  hasDeletedProvider,
  isAtProvider,
  isFinished,
} from '../../utils/bookingStatus';
import { preventLineBreaks } from '../../utils/lineBreaks';
import { formatPhone } from '../../utils/phone';
import { Card, DetailRow, Divider, Notice, Touchable } from '../common';
import { BookingHeading } from './BookingHeading';
import { ValueBand } from './ValueBand';

type SummaryRow = ComponentProps<typeof DetailRow>;

function useAmbulanceRows({ ambulance, viewer, client }: Booking): SummaryRow[] {
  const { t } = useTranslation();
  const language = useLanguage();
  if (!ambulance) {
    return [];
  }
  const { pickup, destination, contactPhone } = ambulance;
  const isInContactRow = viewer === 'provider' && contactPhone === client.phone;
  return [
    {
      icon: MapPin,
      label: t('ride.pickup'),
      value: pickup.text || translateAreaName(pickup.area ?? '', language) || t('location.pin'),
    },
    {
      icon: Hospital,
      label: t('ride.destination'),
      value: destination?.text || t('ride.ambulance.nearestHospital'),
    },
    {
      icon: Phone,
      label: t('ride.ambulance.contactPhone'),
      value: isInContactRow ? '' : formatPhone(contactPhone),
    },
  ];
}

/** Returns the rows that have a value for booking's kind and viewer. */
function useSummaryRows(booking: Booking): SummaryRow[] {
  const { t } = useTranslation();
  const { when, alternateWhen, patient, addressLines } = useBookingText(booking);
  const { formatDateTime } = useFormatter();
  const ambulanceRows = useAmbulanceRows(booking);
  const { kind, state, viewer, client, tourism, expiresAt } = booking;
  const isOwnAddress = viewer === 'provider' && isAtProvider(booking);
  const [address = '', area] = isOwnAddress ? [] : addressLines;
  const isApproximate = viewer === 'provider' && booking.address?.isApproximate;
  // An ambulance request shows its search instead.
  const awaitsAnswer = state === 'requested' && kind !== 'ambulance';
  const sex = viewer === 'provider' && booking.patient?.sex;
  return [
    {
      icon: CalendarDays,
      label: t(kind === 'order' ? 'booking.field.ordered' : 'booking.field.when'),
      value: when,
      note: alternateWhen,
    },
    { icon: Stethoscope, label: t('booking.field.schedule'), value: booking.scheduleName ?? '' },
    {
      icon: UserRound,
      label: t('booking.field.patient'),
      value: viewer === 'client' && kind === 'appointment' ? patient : '',
    },
    { icon: UserRound, label: t('profile.family.sex'), value: sex ? t(`profile.sex.${sex}`) : '' },
    { icon: Hospital, label: t('tourism.destination'), value: tourism?.destinationFacility ?? '' },
    { icon: UsersRound, label: t('tourism.partySize'), value: String(tourism?.partySize ?? '') },
    {
      icon: MapPin,
      label: t(`booking.location.${booking.fulfilment}`),
      value: isOwnAddress && kind === 'order' ? t('booking.clientCollects') : address,
      note: [area, isApproximate && t('location.approximate')].filter(Boolean).join(' · '),
    },
    ...ambulanceRows,
    {
      icon: Phone,
      label: t('booking.field.contact'),
      value: viewer === 'provider' ? client.name : '',
      note: formatPhone(client.phone),
    },
    {
      icon: Hourglass,
      label: t('booking.field.answerBy'),
      value: awaitsAnswer && expiresAt ? formatDateTime(expiresAt) : '',
    },
  ].filter(row => row.value);
}

/** For a client, the heading opens the provider's page. */
function SummaryHeading({ booking }: { booking: Booking }): ReactElement {
  const navigation = useNavigation();
  const { kind, viewer, providerId } = booking;
  const heading = <BookingHeading booking={booking} isExpanded={kind !== 'order'} />;
  return viewer === 'client' && providerId && !hasDeletedProvider(booking) ? (
    <Touchable role="link" onPress={() => navigation.navigate('ProviderDetail', { providerId })}>
      {heading}
    </Touchable>
  ) : (
    heading
  );
}

/** Explains the status where the tag is not enough, and is otherwise a divider. */
function StatusNotice({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const reason = isFinished(booking) && booking.timeline.at(-1)?.reason;
  if (reason) {
    return <Notice tone="waiting" message={t('booking.reason.given', { reason })} />;
  }
  if (booking.viewer === 'client' && getBookingStatus(booking) === 'readyForPickup') {
    return (
      <Notice
        tone="done"
        message={t('booking.readyHint', { reference: preventLineBreaks(booking.reference) })}
      />
    );
  }
  return <Divider />;
}

interface BookingSummaryProps {
  booking: Booking;
  /** Pass false when another section shows the price. */
  hasPrice?: boolean;
}

export function BookingSummary({ booking, hasPrice = true }: BookingSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { price } = useBookingText(booking);
  const rows = useSummaryRows(booking);
  const isDueAtVisit =
    booking.kind === 'appointment' && booking.viewer === 'client' && !isFinished(booking);
  return (
    <Card>
      <SummaryHeading booking={booking} />
      <StatusNotice booking={booking} />
      {rows.map(row => (
        <DetailRow key={row.label} {...row} />
      ))}
      {hasPrice && price ? (
        <ValueBand
          label={t(isDueAtVisit ? 'booking.payAtVisit' : 'booking.field.total')}
          value={price}
        />
      ) : null}
    </Card>
  );
}
