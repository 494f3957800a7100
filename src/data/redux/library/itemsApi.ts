import type {Flow} from 'src/domain/flow/types';
import type {LibraryQuery} from 'src/domain/library/query';
import type {Note} from 'src/domain/library/types';
import type {ItemList} from 'src/repositories';
import {libraryApi} from './libraryApi';

const PAGE_SIZE = 20;

/** A page parameter is the offset of the page's first row. */
const infiniteQueryOptions = {
  initialPageParam: 0,
  getNextPageParam: (
    {items, unreadableItems}: ItemList<unknown>,
    _pages: unknown,
    offset: number,
  ): number | undefined =>
    items.length + unreadableItems.length < PAGE_SIZE
      ? undefined
      : offset + PAGE_SIZE,
};

export const itemsApi = libraryApi.injectEndpoints({
  endpoints: build => ({
    listFlows: build.infiniteQuery<ItemList<Flow>, LibraryQuery, number>({
      infiniteQueryOptions,
      query:
        ({queryArg, pageParam}) =>
        ({repositories}) =>
          repositories.flows.list(queryArg, {
            offset: pageParam,
            limit: PAGE_SIZE,
          }),
      providesTags: ['Flow'],
    }),
    listNotes: build.infiniteQuery<ItemList<Note>, LibraryQuery, number>({
      infiniteQueryOptions,
      query:
        ({queryArg, pageParam}) =>
        ({repositories}) =>
          repositories.notes.list(queryArg, {
            offset: pageParam,
            limit: PAGE_SIZE,
          }),
      providesTags: ['Note'],
    }),
    countOwnFlows: build.query<number, readonly string[]>({
      query:
        excludedIds =>
        ({repositories}) =>
          repositories.flows.countOwn(excludedIds),
      providesTags: ['Flow'],
    }),
  }),
});
