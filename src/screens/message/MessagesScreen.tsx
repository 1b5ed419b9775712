import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  contentStyle,
  Header,
  IconButton,
  Notice,
  QueryContent,
  Screen,
} from '../../components/common';
import { MessageComposer } from '../../components/message/MessageComposer';
import { MessageList } from '../../components/message/MessageList';
import { MessageSkeleton } from '../../components/message/MessageSkeleton';
import { useBooking } from '../../hooks/useBooking';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { ScreenProps } from '../../routes/types';
import { type Booking, getListMessagesQueryKey, listMessages } from '../../services/api';
import { colors, spacing } from '../../styles/theme';
import { formatSubject } from '../../utils/bookingText';

export function MessagesScreen({ navigation, route }: ScreenProps<'Messages'>): ReactElement {
  const { t } = useTranslation();
  const { bookingId } = route.params;
  const bookingQuery = useBooking(bookingId);
  const messagesQuery = usePagedQuery({
    queryKey: getListMessagesQueryKey(bookingId),
    fetchPage: (cursor, signal) => listMessages(bookingId, { cursor }, undefined, signal),
  });
  const booking = bookingQuery.data;
  const refetchThread = (): Promise<unknown> =>
    Promise.all([bookingQuery.refetch(), messagesQuery.refetch()]);
  const peerName = booking?.viewer === 'provider' ? booking.client.name : booking?.provider?.name;
  const footer = booking?.allowedActions.includes('message') ? (
    <MessageComposer bookingId={bookingId} />
  ) : (
    <Notice tone="neutral" message={t('message.errors.recipient_unavailable')} />
  );
  return (
    <Screen
      isScrollable={false}
      query={messagesQuery}
      header={
        <Header
          title={peerName || t('message.title')}
          action={
            <IconButton
              icon={ClipboardList}
              label={t('message.viewBooking')}
              onPress={() => navigation.navigate('BookingDetail', { bookingId })}
            />
          }
        >
          {booking && <ThreadSubject booking={booking} />}
        </Header>
      }
      footer={booking && footer}
    >
      <QueryContent
        query={{ ...bookingQuery, refetch: refetchThread }}
        skeleton={
          <View style={contentStyle}>
            <MessageSkeleton />
          </View>
        }
      >
        {loadedBooking => <MessageList booking={loadedBooking} query={messagesQuery} />}
      </QueryContent>
    </Screen>
  );
}

/** Names the patient, since one client can have a conversation for each family member. */
function ThreadSubject({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText
      preset="caption"
      color="textSecondary"
      align="center"
      numberOfLines={1}
      style={styles.subject}
    >
      {[booking.reference, booking.patient?.name, formatSubject(t, booking)]
        .filter(Boolean)
        .join(' · ')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  subject: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: 6,
    backgroundColor: colors.primaryTint,
  },
});
