import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCallPhone } from '../../hooks/useCallPhone';
import { useFormatter } from '../../hooks/useFormatter';
import { type Reschedule, useReschedule } from '../../hooks/useReschedule';
import type { Booking, BookingProvider } from '../../services/api';
import { hasDeletedProvider, hasOpenRide } from '../../utils/bookingStatus';
import {
  AppText,
  Button,
  Card,
  ErrorNotice,
  Header,
  IconTile,
  Notice,
  Row,
  Screen,
  StateView,
  TitleBlock,
} from '../common';
import { ProviderServiceCard } from './ProviderServiceCard';
import { SlotBand } from './SlotBand';
import { SlotPicker } from './SlotPicker';

interface RescheduleFormProps {
  booking: Booking;
  provider: BookingProvider;
  /** The slot of an earlier-slot alert, which one tap confirms. */
  offeredSlotStart?: string;
  onRescheduled(): void;
}

export function RescheduleForm({
  booking,
  provider,
  offeredSlotStart,
  onRescheduled,
}: RescheduleFormProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const callPhone = useCallPhone();
  const reschedule = useReschedule(booking, provider.id, offeredSlotStart, onRescheduled);
  const header = <Header title={t('appointment.reschedule.title')} />;

  if (!booking.allowedActions.includes('reschedule') && !reschedule.isSubmitting) {
    const callAction = { label: t('common.call'), onPress: () => callPhone(provider.phone) };
    return (
      <Screen header={header}>
        <StateView
          icon={CalendarX}
          tone="neutral"
          title={t('appointment.reschedule.unavailableTitle')}
          message={t('appointment.reschedule.unavailableMessage')}
          action={hasDeletedProvider(booking) ? undefined : callAction}
        />
      </Screen>
    );
  }
  const currentTime = booking.slotStart && formatter.formatDateTime(booking.slotStart);
  return (
    <Screen
      header={header}
      query={reschedule.isOffer ? undefined : reschedule.slotsQuery}
      footer={<RescheduleFooter booking={booking} reschedule={reschedule} />}
    >
      <ProviderServiceCard
        provider={provider}
        subtitle={t('appointment.reschedule.current', { time: currentTime })}
      />
      {reschedule.isOffer && reschedule.slotStart ? (
        <OfferCard slotStart={reschedule.slotStart} />
      ) : (
        <SlotPicker
          query={reschedule.slotsQuery}
          providerPhone={provider.phone}
          value={reschedule.slotStart}
          previousValue={reschedule.submittedSlotStart}
          onChange={reschedule.selectSlot}
        />
      )}
    </Screen>
  );
}

function OfferCard({ slotStart }: { slotStart: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        <IconTile icon={CalendarClock} tone="done" />
        <TitleBlock title={t('appointment.reschedule.offerTitle')} />
      </Row>
      <SlotBand slotStart={slotStart} />
      <AppText color="textSecondary">{t('appointment.reschedule.offerHint')}</AppText>
    </Card>
  );
}

function RescheduleFooter({
  booking,
  reschedule,
}: {
  booking: Booking;
  reschedule: Reschedule;
}): ReactElement {
  const { t } = useTranslation();
  const cancelsRide = hasOpenRide(booking) && booking.ride?.state !== 'picked_up';
  return (
    <>
      {cancelsRide && (
        <Notice
          tone="waiting"
          icon={CarTaxiFront}
          message={t('appointment.reschedule.cancelsRide')}
        />
      )}
      <ErrorNotice error={reschedule.error} onRetry={reschedule.submit} />
      <Button
        label={t('appointment.reschedule.submit')}
        isDisabled={!reschedule.slotStart}
        isBusy={reschedule.isSubmitting}
        onPress={reschedule.submit}
      />
      {reschedule.isOffer && (
        <Button
          isCompact
          variant="text"
          label={t('appointment.reschedule.otherTimes')}
          onPress={() => reschedule.selectSlot(undefined)}
        />
      )}
    </>
  );
}
