import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSkeleton, Header, PagedList, Screen, SectionHeader } from '../../components/common';
import { useMarkInboxRead } from '../../components/inbox/inboxQueries';
import { InboxRow } from '../../components/inbox/InboxRow';
import { openNotificationTarget } from '../../components/inbox/notificationTarget';
import { useInboxPages } from '../../components/inbox/useInboxPages';
import { useAlerts } from '../../contexts/AlertContext';
import { useNow } from '../../hooks/useNow';
import type { Notification } from '../../services/api';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const { showError } = useAlerts();
  const now = useNow(60_000);
  const { mutate: markRead } = useMarkInboxRead();
  const query = useInboxPages();
  const unreadCount = query.data?.pages[0].unreadCount ?? 0;

  function openEntry(entry: Notification): void {
    if (!entry.readAt) {
      markRead({ data: { notificationId: entry.id } });
    }
    openNotificationTarget(entry);
  }

  const unreadHeader = (
    <SectionHeader
      title={t('inbox.unreadCount', { unreadCount })}
      action={{
        label: t('inbox.markAllRead'),
        onPress: () => markRead({ data: {} }, { onError: showError }),
      }}
    />
  );
  return (
    <Screen isScrollable={false} query={query} header={<Header title={t('inbox.title')} />}>
      <PagedList
        query={query}
        skeleton={<CardSkeleton cardCount={5} bodyHeight={0} />}
        empty={{ icon: Bell, title: t('inbox.empty.title'), message: t('inbox.empty.message') }}
        ListHeaderComponent={unreadCount > 0 ? unreadHeader : null}
        renderItem={({ item }) => (
          <InboxRow entry={item} now={now} onPress={() => openEntry(item)} />
        )}
      />
    </Screen>
  );
}
