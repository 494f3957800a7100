import {useIsFocused} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query';
import {useMemo} from 'react';
import {
  selectFlowDrafts,
  selectNoteDrafts,
} from 'src/data/redux/drafts/draftsSlice';
import {useAppSelector} from 'src/data/redux/hooks';
import {itemsApi} from 'src/data/redux/library/itemsApi';
import type {Flow} from 'src/domain/flow/types';
import {mergeDrafts, type LibraryQuery} from 'src/domain/library/query';
import type {LibraryItem, Note} from 'src/domain/library/types';
import type {ItemList} from 'src/repositories';

export interface PagedList<Item> extends ItemList<Item> {
  readonly status: 'loading' | 'error' | 'ready';
  loadMore(): void;
  retry(): void;
}

interface PagedQueryResult<Item> {
  readonly data?: {readonly pages: readonly ItemList<Item>[]};
  readonly isError: boolean;
  readonly isUninitialized: boolean;
  readonly hasNextPage: boolean;
  fetchNextPage(): unknown;
  refetch(): unknown;
}

function usePagedList<Item extends LibraryItem>(
  result: PagedQueryResult<Item>,
  drafts: Readonly<Record<string, Item>>,
  query: LibraryQuery,
): PagedList<Item> {
  const pages = result.data?.pages;
  const list = useMemo(
    () => ({
      items: mergeDrafts(
        pages?.flatMap(page => page.items) ?? [],
        drafts,
        query,
      ),
      unreadableItems: pages?.flatMap(page => page.unreadableItems) ?? [],
    }),
    [pages, drafts, query],
  );
  const loadedStatus = pages ? 'ready' : 'loading';
  return {
    ...list,
    status: result.isError ? 'error' : loadedStatus,
    loadMore: () =>
      result.hasNextPage && !result.isUninitialized && result.fetchNextPage(),
    retry: result.refetch,
  };
}

// A scene that another one covers stops querying, so that autosave does not reload its list.

export function useFlowList(query: LibraryQuery): PagedList<Flow> {
  const result = itemsApi.useListFlowsInfiniteQuery(
    useIsFocused() ? query : skipToken,
  );
  return usePagedList(result, useAppSelector(selectFlowDrafts), query);
}

export function useNoteList(query: LibraryQuery): PagedList<Note> {
  const result = itemsApi.useListNotesInfiniteQuery(
    useIsFocused() ? query : skipToken,
  );
  return usePagedList(result, useAppSelector(selectNoteDrafts), query);
}
