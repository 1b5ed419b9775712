import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuditEntryCard } from '../../components/admin/AuditEntryCard';
import { CardSkeleton, Header, PagedList, Screen } from '../../components/common';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { getListAuditEntriesQueryKey, listAuditEntries } from '../../services/api';

export function AuditLogScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePagedQuery({
    queryKey: getListAuditEntriesQueryKey(),
    fetchPage: (cursor, signal) => listAuditEntries({ cursor }, undefined, signal),
  });
  return (
    <Screen
      header={<Header title={t('profile.menu.AuditLog')} />}
      query={query}
      isScrollable={false}
    >
      <PagedList
        query={query}
        skeleton={<CardSkeleton cardCount={6} bodyHeight={0} />}
        // The list holds no control, so a keyboard can scroll it only if it takes the focus.
        tabIndex={0}
        empty={{
          icon: ScrollText,
          title: t('admin.audit.empty'),
          message: t('admin.audit.emptyHint'),
        }}
        renderItem={({ item }) => <AuditEntryCard entry={item} />}
      />
    </Screen>
  );
}
