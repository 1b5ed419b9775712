import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingText } from '../../hooks/useBookingText';
import { useCallPhone } from '../../hooks/useCallPhone';
import { useFormatter } from '../../hooks/useFormatter';
import { useLanguage } from '../../hooks/useLanguage';
import { useNow } from '../../hooks/useNow';
import type { Booking, Language } from '../../services/api';
import { translateAreaName } from '../../utils/areas';
import { getOtherPartyPhone, needsPrescription } from '../../utils/bookingStatus';
import { AnswerButtons } from '../booking/AnswerButtons';
import { AttachmentThumbnails } from '../booking/AttachmentThumbnails';
import { BookingHeading } from '../booking/BookingHeading';
import { IconLabel } from '../booking/IconLabel';
import { UnreadMessagesLabel } from '../booking/UnreadMessagesLabel';
import { AppText, Band, Card, Notice, Stack, Tag, Touchable } from '../common';

const MINUTE_MS = 60_000;
const URGENT_MINUTES = 4 * 60;

/** An unanswered request, with what the provider needs to answer it on the card. */
export function RequestCard({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: bookingId, expiresAt, notes } = booking;
  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('BookingDetail', { bookingId })}>
        <Stack>
          <BookingHeading
            booking={booking}
            tag={expiresAt && <TimeLeftTag expiresAt={expiresAt} />}
          />
          <RequestFacts booking={booking} />
          {notes ? (
            <AppText color="textSecondary" numberOfLines={2}>
              {notes}
            </AppText>
          ) : null}
          <UnreadMessagesLabel booking={booking} />
        </Stack>
      </Touchable>
      {needsPrescription(booking) && (
        <Stack $gap={6}>
          <AppText color="textSecondary">{t('booking.dashboard.checkPrescription')}</AppText>
          <AttachmentThumbnails urls={booking.attachmentUrls} />
        </Stack>
      )}
      {booking.lines.some(line => line.availableStock !== undefined) && (
        <Notice tone="waiting" message={t('booking.dashboard.shortage')} />
      )}
      {booking.kind === 'ambulance' &&
        (booking.ride?.state === 'failed' ? (
          <NoDriverNotice booking={booking} />
        ) : (
          <AppText color="textSecondary">{t('booking.dashboard.driverAccepts')}</AppText>
        ))}
      <AnswerButtons booking={booking} isCompact />
    </Card>
  );
}

/** Returns "Delivery · Bole, Addis Ababa", an ambulance's pickup or a trip's destination. It is empty for a visit. */
function formatLocation(
  t: TFunction,
  { fulfilment, address, ambulance, tourism }: Booking,
  language: Language,
): string {
  if (fulfilment === 'visit') {
    return tourism?.destinationFacility ?? '';
  }
  const place = ambulance?.pickup ?? address;
  const prefix = ambulance ? ambulance.pickup.text : t(`booking.location.${fulfilment}`);
  return [prefix, place?.area && translateAreaName(place.area, language)]
    .filter(Boolean)
    .join(' · ');
}

function RequestFacts({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const { when, price } = useBookingText(booking);
  const location = formatLocation(t, booking, useLanguage());
  const { kind, scheduleName } = booking;
  const photoCount = booking.attachmentUrls.length;
  return (
    <Band $spread $wrap $gap={6}>
      {kind === 'order' ? (
        <IconLabel icon={Banknote} text={price} />
      ) : (
        <IconLabel icon={CalendarDays} text={scheduleName ? `${when} · ${scheduleName}` : when} />
      )}
      {photoCount > 0 && (
        <IconLabel
          icon={Paperclip}
          text={String(photoCount)}
          accessibilityLabel={t('booking.dashboard.photoCount', { number: photoCount })}
        />
      )}
      {location ? <IconLabel icon={MapPin} text={location} /> : null}
    </Band>
  );
}

function NoDriverNotice({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const callPhone = useCallPhone();
  const phone = getOtherPartyPhone(booking);
  const action = phone
    ? { label: t('booking.shortcut.callClient'), onPress: () => callPhone(phone) }
    : undefined;
  return <Notice tone="failed" message={t('ride.ambulance.noneInFleet')} action={action} />;
}

function TimeLeftTag({ expiresAt }: { expiresAt: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const minutesLeft = Math.max(1, (Date.parse(expiresAt) - useNow(MINUTE_MS)) / MINUTE_MS);
  return (
    <Tag
      tone={minutesLeft < URGENT_MINUTES ? 'failed' : 'waiting'}
      label={t('booking.dashboard.timeLeft', { duration: formatDuration(minutesLeft) })}
    />
  );
}
