import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountCard } from '../../components/admin/AccountCard';
import {
  CardSkeleton,
  Header,
  HeaderSearchField,
  PagedList,
  Screen,
} from '../../components/common';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { getSearchUsersQueryKey, searchUsers } from '../../services/api';

export function AccountsScreen(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const params = { q: useDebouncedValue(searchText.trim()) || undefined };
  const query = usePagedQuery({
    queryKey: getSearchUsersQueryKey(params),
    fetchPage: (cursor, signal) => searchUsers({ ...params, cursor }, undefined, signal),
  });
  const header = (
    <Header title={t('common.tabs.accounts')}>
      <HeaderSearchField
        placeholder={t('admin.accounts.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
    </Header>
  );
  return (
    <Screen header={header} query={query} isScrollable={false}>
      <PagedList
        query={query}
        skeleton={<CardSkeleton bodyHeight={134} />}
        empty={{
          icon: UserRoundSearch,
          title: t('admin.accounts.empty'),
          message: t('admin.accounts.emptyHint'),
        }}
        renderItem={({ item }) => <AccountCard account={item} />}
      />
    </Screen>
  );
}
