import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { BookingSummary } from '../../components/booking/BookingSummary';
import { ValueBand } from '../../components/booking/ValueBand';
import { Button, CardSkeleton, QueryContent, Screen, StateView } from '../../components/common';
import { useBooking } from '../../hooks/useBooking';
import { useReplaceScreen } from '../../hooks/useReplaceScreen';
import type { ScreenProps } from '../../routes/types';
import type { Booking } from '../../services/api';
import { colors } from '../../styles/theme';
import { isUpcoming } from '../../utils/bookingStatus';
import { nounByKind } from '../../utils/bookingText';

function getOutcome({ kind, state }: Booking): 'order' | 'tourism' | 'confirmed' | 'requested' {
  if (kind === 'order' || kind === 'tourism') {
    return kind;
  }
  return state === 'accepted' ? 'confirmed' : 'requested';
}

export function BookingSuccessScreen({
  navigation,
  route,
}: ScreenProps<'BookingSuccess'>): ReactElement {
  const { t } = useTranslation();
  const replaceScreen = useReplaceScreen();
  const query = useBooking(route.params.bookingId);
  const isOutdated = query.data !== undefined && !isUpcoming(query.data);

  // A rejection that arrives while this screen is open must not stay under a success message.
  useEffect(() => {
    if (isOutdated) {
      replaceScreen('BookingDetail', route.params);
    }
  }, [isOutdated, replaceScreen, route.params]);

  const header = <SafeAreaView edges={['top']} style={styles.header} />;
  const footer = (
    <>
      <Button
        label={t(`booking.success.view.${nounByKind[query.data?.kind ?? 'appointment']}`)}
        onPress={() => replaceScreen('BookingDetail', route.params)}
      />
      <Button
        isCompact
        variant="text"
        label={t('booking.success.home')}
        onPress={() => navigation.popTo('ClientTabs', { screen: 'Home' })}
      />
    </>
  );
  return (
    <Screen header={header} query={query} footer={footer}>
      <QueryContent query={query} skeleton={<CardSkeleton cardCount={1} bodyHeight={140} />}>
        {booking => (
          <>
            <StateView
              icon={CircleCheck}
              tone="done"
              title={t(`booking.success.${getOutcome(booking)}.title`)}
              message={t(`booking.success.${getOutcome(booking)}.message`, {
                name: booking.provider?.name,
              })}
            />
            <ValueBand label={t('booking.field.reference')} value={booking.reference} />
            <BookingSummary booking={booking} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { backgroundColor: colors.background } });
