import { type ReactElement, type ReactNode, type Ref, useMemo } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { Page } from '../../services/api';
import { ErrorNotice } from './Notice';
import { QueryContent } from './QueryContent';
import { contentStyle } from './Screen';
import { CardSkeleton } from './Skeleton';
import { StateView, type StateViewProps } from './StateView';

interface PagedListProps<Item> extends Omit<FlatListProps<Item>, 'data'> {
  ref?: Ref<FlatList<Item>>;
  query: PagedQuery<Page<Item>>;
  /** The rows, where they are not just the items of query's pages. */
  data?: Item[];
  empty: StateViewProps;
  skeleton?: ReactNode;
}

/** A virtualized list with pull to refresh, next-page loading and every state. Items need an `id` or a keyExtractor. */
export function PagedList<Item>({
  query,
  data,
  empty,
  skeleton,
  ...props
}: PagedListProps<Item>): ReactElement {
  const items = useMemo(() => query.data?.pages.flatMap(page => page.items) ?? [], [query.data]);
  const refreshControl = useRefreshControl(query.refetch);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      void query.fetchNextPage();
    }
  }

  const nextPageState = query.isFetchNextPageError ? (
    <ErrorNotice error={query.error} onRetry={loadNextPage} />
  ) : (
    <CardSkeleton cardCount={1} bodyHeight={0} />
  );
  return (
    <FlatList
      data={data ?? items}
      contentContainerStyle={contentStyle}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={8}
      windowSize={7}
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      ListEmptyComponent={
        <QueryContent query={query} skeleton={skeleton}>
          {() => <StateView {...empty} />}
        </QueryContent>
      }
      ListFooterComponent={query.hasNextPage ? nextPageState : null}
      {...props}
    />
  );
}
