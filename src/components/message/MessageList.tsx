import { useIsFocused } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import type { Booking, Message, MessagePage } from '../../services/api';
import { toLocalDate } from '../../utils/calendar';
import { ErrorNotice, PagedList, Stack, Tag } from '../common';
import { MessageBubble } from './MessageBubble';
import { MessageSkeleton } from './MessageSkeleton';
import { useMessageReadMarks } from './useMessageReadMarks';

interface MessageListProps {
  booking: Booking;
  query: PagedQuery<MessagePage>;
}

function isFirstOfDay(message: Message, previous?: Message): boolean {
  return !previous || toLocalDate(previous.createdAt) !== toLocalDate(message.createdAt);
}

/** The conversation, with the newest message at the bottom. Scrolling up loads older pages. */
export function MessageList({ booking, query }: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const messages = query.data?.pages.flatMap(page => page.items) ?? [];
  const visibleUnreadMessage = isVisible
    ? messages.find(message => message.sender !== booking.viewer && !message.readAt)
    : undefined;
  useMessageReadMarks(booking.id, visibleUnreadMessage !== undefined, query.dataUpdatedAt);
  useAnnouncement(visibleUnreadMessage && (visibleUnreadMessage.text || t('message.attachment')));

  const listRef = useRef<FlatList<Message>>(null);
  const sentMessageId = messages[0]?.sender === booking.viewer ? messages[0].id : undefined;
  useEffect(() => {
    if (sentMessageId) {
      listRef.current?.scrollToOffset({ offset: 0 });
    }
  }, [sentMessageId]);

  return (
    <PagedList
      ref={listRef}
      skeleton={<MessageSkeleton />}
      query={query}
      inverted={messages.length > 0}
      // An inverted list has no pull to refresh, so its header, which is at the bottom, offers Retry.
      refreshControl={undefined}
      ListHeaderComponent={
        isOnline && query.isRefetchError ? (
          <ErrorNotice error={query.error} onRetry={query.refetch} />
        ) : null
      }
      // Android cannot select text in a list that removes its clipped rows.
      removeClippedSubviews={false}
      empty={{
        icon: MessageCircle,
        title: t('message.empty.title'),
        message: t(`message.empty.${booking.viewer}`),
      }}
      renderItem={({ item: message, index }) => (
        <Stack>
          {isFirstOfDay(message, messages[index + 1]) && (
            <Stack $align="center">
              <Tag tone="primary" label={formatRelativeDate(message.createdAt)} />
            </Stack>
          )}
          <MessageBubble message={message} isOwn={message.sender === booking.viewer} />
        </Stack>
      )}
    />
  );
}
