import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingText } from '../../hooks/useBookingText';
import { useCallPhone } from '../../hooks/useCallPhone';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import type { Booking } from '../../services/api';
import { getOtherPartyPhone, needsPrescription } from '../../utils/bookingStatus';
import { AnswerButtons } from '../booking/AnswerButtons';
import { BookingHeading } from '../booking/BookingHeading';
import { IconLabel } from '../booking/IconLabel';
import { AttachmentThumbnails } from '../booking/NotesCard';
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

function RequestFacts({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const { when, price } = useBookingText(booking);
  const { kind, fulfilment, scheduleName } = booking;
  const photoCount = booking.attachmentUrls.length;
  const hasFulfilmentLabel = kind !== 'ambulance' && fulfilment !== 'visit';
  return (
    <Band $spread $wrap $gap={6}>
      {kind === 'order' ? (
        <IconLabel icon={Banknote} text={price} />
      ) : (
        <IconLabel icon={CalendarDays} text={scheduleName ? `${when} · ${scheduleName}` : when} />
      )}
      {hasFulfilmentLabel && <IconLabel icon={MapPin} text={t(`booking.location.${fulfilment}`)} />}
      {photoCount > 0 && (
        <IconLabel
          icon={Paperclip}
          text={String(photoCount)}
          accessibilityLabel={t('booking.dashboard.photoCount', { number: photoCount })}
        />
      )}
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
