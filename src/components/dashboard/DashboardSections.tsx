import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { BookingKind, ProviderDashboard } from '../../services/api';
import { spacing } from '../../styles/theme';
import { AppointmentRow } from '../booking/AppointmentRow';
import { BookingCard } from '../booking/BookingCard';
import {
  AppText,
  Card,
  type Icon,
  IconTile,
  PopIn,
  Row,
  SectionHeader,
  Stack,
  TitleBlock,
} from '../common';
import { RequestCard } from './RequestCard';

function EmptyCard({
  icon,
  title,
  subtitle,
}: {
  icon: Icon;
  title: string;
  subtitle?: string;
}): ReactElement {
  return (
    <Card style={styles.emptyCard}>
      <Row>
        <IconTile icon={icon} size={36} />
        <TitleBlock preset="button" title={title} subtitle={subtitle} />
      </Row>
    </Card>
  );
}

export function RequestSection({
  dashboard: { requests, requestCount },
}: {
  dashboard: ProviderDashboard;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('ProviderBookings'),
  };
  return (
    <>
      <SectionHeader
        title={t('booking.dashboard.requests')}
        action={requestCount > requests.length ? seeAllAction : undefined}
      />
      {requests.map(booking => (
        <PopIn key={booking.id}>
          <RequestCard booking={booking} />
        </PopIn>
      ))}
      {requests.length === 0 && (
        <EmptyCard
          icon={CheckCheck}
          title={t('booking.dashboard.noRequests')}
          subtitle={t('booking.dashboard.noRequestsHint')}
        />
      )}
    </>
  );
}

/** Today's appointments or, for the kinds without slots, the open accepted bookings. */
export function TodaySection({
  kind,
  dashboard: { today },
}: {
  kind: BookingKind;
  dashboard: ProviderDashboard;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasSlots = kind === 'appointment';
  // A booking with a running ride is listed under Active.
  const tab = kind === 'ambulance' ? 'active' : 'upcoming';
  const openFullList = (): void =>
    hasSlots
      ? navigation.navigate('ProviderTabs', { screen: 'Schedule' })
      : navigation.navigate('ProviderBookings', { tab });
  return (
    <>
      <SectionHeader
        title={t(`booking.dashboard.${kind}.title`)}
        action={{ label: t('common.seeAll'), onPress: openFullList }}
      />
      {today.map(booking =>
        hasSlots ? (
          <AppointmentRow key={booking.id} booking={booking} />
        ) : (
          <BookingCard key={booking.id} booking={booking} isCompact />
        ),
      )}
      {today.length === 0 && (
        <EmptyCard icon={CalendarCheck} title={t(`booking.dashboard.${kind}.empty`)} />
      )}
    </>
  );
}

/** Appointments of earlier days that are still open. Until they are closed, their clients cannot review them. */
export function OverdueSection({
  dashboard: { overdue = [] },
}: {
  dashboard: ProviderDashboard;
}): ReactElement | null {
  const { t } = useTranslation();
  if (overdue.length === 0) {
    return null;
  }
  return (
    <>
      <Stack $gap={0}>
        <SectionHeader title={t('booking.dashboard.overdue')} />
        <AppText color="textSecondary">{t('booking.dashboard.overdueHint')}</AppText>
      </Stack>
      {overdue.map(booking => (
        <BookingCard key={booking.id} booking={booking} isCompact />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ emptyCard: { padding: spacing.gap } });
