import type { TFunction } from 'i18next';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import type { Booking, BookingState, TimelineEvent } from '../../services/api';
import { colors, spacing } from '../../styles/theme';
import { getStepStatus, isFinished } from '../../utils/bookingStatus';
import { AppText, Card, Row } from '../common';

const NORMAL_STATES: BookingState[] = ['requested', 'accepted', 'in_progress', 'completed'];

const markers = {
  done: { Icon: CircleCheck, color: colors.primary },
  stopped: { Icon: CircleX, color: colors.danger },
  pending: { Icon: Circle, color: colors.controlOff },
};

interface Step {
  label: string;
  marker: keyof typeof markers;
  event?: TimelineEvent;
}

function describeEvent(t: TFunction, booking: Booking, event: TimelineEvent): string {
  const { state, actor, reasonCode } = event;
  const firstQuoteEvent = booking.timeline.find(other => other.reasonCode === 'quote_sent');
  if (reasonCode === 'quote_sent' && event !== firstQuoteEvent) {
    return t('booking.event.quote_revised');
  }
  if (reasonCode) {
    return t(`booking.event.${reasonCode}`);
  }
  if (state === 'cancelled' && (actor === 'client' || actor === 'provider')) {
    return t(`booking.cancelledBy.${actor === booking.viewer ? 'self' : actor}`);
  }
  return t(`booking.status.${getStepStatus(booking, state)}`);
}

/** In tourism, a quote and its confirmation replace the acceptance. */
function listPendingLabels(t: TFunction, booking: Booking): string[] {
  if (isFinished(booking)) {
    return [];
  }
  const { tourism } = booking;
  const stateLabels = NORMAL_STATES.slice(NORMAL_STATES.indexOf(booking.state) + 1)
    .filter(state => !tourism || state !== 'accepted')
    .map(state => t(`booking.status.${getStepStatus(booking, state)}`));
  return [
    ...(tourism && !tourism.quote ? [t('booking.event.quote_sent')] : []),
    ...(tourism && !tourism.quote?.isConfirmed ? [t('booking.event.quote_confirmed')] : []),
    ...stateLabels,
  ];
}

function listSteps(t: TFunction, booking: Booking): Step[] {
  return [
    ...booking.timeline.map<Step>(event => ({
      label: describeEvent(t, booking, event),
      marker: NORMAL_STATES.includes(event.state) ? 'done' : 'stopped',
      event,
    })),
    ...listPendingLabels(t, booking).map<Step>(label => ({ label, marker: 'pending' })),
  ];
}

/** What has happened to a booking, and the steps that remain. */
export function Timeline({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const steps = listSteps(t, booking);
  return (
    <Card style={styles.card}>
      {steps.map((step, index) => (
        <StepRow key={index} {...step} isLast={index === steps.length - 1} />
      ))}
    </Card>
  );
}

function StepRow({ label, marker, event, isLast }: Step & { isLast: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { Icon, color } = markers[marker];
  return (
    <View accessible style={styles.step}>
      <View style={styles.track}>
        <Icon size={22} color={color} />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.content, !isLast && styles.spaced]}>
        {event ? (
          <Row $spread $wrap $gap={0} style={styles.titleRow}>
            <AppText preset="label">{label}</AppText>
            <AppText preset="caption" color="textSecondary">
              {formatDateTime(event.createdAt)}
            </AppText>
          </Row>
        ) : (
          <AppText color="textSecondary" aria-label={t('booking.pendingStep', { step: label })}>
            {label}
          </AppText>
        )}
        {event?.reason ? <AppText color="textSecondary">{event.reason}</AppText> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  step: { flexDirection: 'row', gap: spacing.gap },
  track: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  content: { flex: 1 },
  spaced: { paddingBottom: spacing.gap },
  titleRow: { columnGap: 8 },
});
