import {useIsFocused} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect, useMemo, useState} from 'react';
import {PAGE_SIZE, itemsApi} from 'src/data/redux/library/itemsApi';
import type {Flow} from 'src/domain/flow/types';
import type {FlowOrNote} from 'src/domain/library/items';
import {
  isSameQuery,
  mergeDrafts,
  type LibraryQuery,
} from 'src/domain/library/query';
import type {LibraryItemKind} from 'src/domain/library/types';
import type {ItemList} from 'src/repositories';
import {useListDrafts} from './useListDrafts';

export interface PagedList<Item> extends ItemList<Item> {
  readonly status: 'loading' | 'error' | 'ready';
  /** The query that `items` match. It is the previous query until a new one has loaded. */
  readonly loadedQuery: LibraryQuery;
  loadMore(): void;
  retry(): void;
}

const {useInfiniteQueryState, useInfiniteQuerySubscription} =
  itemsApi.endpoints.listItems;

/** Lists the stored and the unsaved matches of `query`. `kind` must not change between renders. */
export function useItemList(
  kind: LibraryItemKind,
  query: LibraryQuery,
  firstPageSize: number = PAGE_SIZE,
): PagedList<FlowOrNote> {
  // A covered scene stops querying, so that autosave does not reload its list.
  const listArguments = useIsFocused() ? {kind, query} : skipToken;
  const {data, currentData, isError, isFetching, hasNextPage} =
    useInfiniteQueryState(listArguments);
  const drafts = useListDrafts(kind, currentData === undefined);
  const pages = data?.pages;
  const loadedQuery = pages?.[0].query ?? query;
  const list = useMemo(
    () => ({
      items: mergeDrafts(
        pages?.flatMap(page => page.items) ?? [],
        drafts,
        loadedQuery,
      ),
      unreadableItems: pages?.flatMap(page => page.unreadableItems) ?? [],
    }),
    [pages, drafts, loadedQuery],
  );

  // When the scene regains focus it reloads as many rows as it had, which keeps the scroll offset.
  const lastRange = isSameQuery(loadedQuery, query) && data?.pageParams.at(-1);
  const limit = lastRange ? lastRange.offset + lastRange.limit : firstPageSize;
  const {fetchNextPage, refetch} = useInfiniteQuerySubscription(listArguments, {
    initialPageParam: {offset: 0, limit},
  });

  // RTK Query ignores fetchNextPage during another fetch, so the request waits for that to end.
  const [isPageRequested, setIsPageRequested] = useState(false);
  useEffect(() => {
    if (isPageRequested && !isFetching) {
      setIsPageRequested(false);
      if (hasNextPage) {
        fetchNextPage();
      }
    }
  }, [isPageRequested, isFetching, hasNextPage, fetchNextPage]);

  const loadedStatus = pages ? 'ready' : 'loading';
  return {
    ...list,
    status: isError ? 'error' : loadedStatus,
    loadedQuery,
    loadMore: () => setIsPageRequested(hasNextPage),
    retry: () => refetch(),
  };
}

export function useFlowList(query: LibraryQuery): PagedList<Flow> {
  return useItemList('flow', query) as PagedList<Flow>;
}
