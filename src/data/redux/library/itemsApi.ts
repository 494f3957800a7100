import type {FlowOrNote} from 'src/domain/library/items';
import type {LibraryQuery} from 'src/domain/library/query';
import type {LibraryItemKind} from 'src/domain/library/types';
import type {ItemList, PageRange} from 'src/repositories';
import {libraryApi} from './libraryApi';

export const PAGE_SIZE = 20;

const REPOSITORY_NAMES = {flow: 'flows', note: 'notes'} as const;
const CACHE_TAGS = {flow: 'Flow', note: 'Note'} as const;

interface ListArguments {
  readonly kind: LibraryItemKind;
  readonly query: LibraryQuery;
}

interface ItemPage extends ItemList<FlowOrNote> {
  /** The query that produced this page. */
  readonly query: LibraryQuery;
}

export const itemsApi = libraryApi.injectEndpoints({
  endpoints: build => ({
    listItems: build.infiniteQuery<ItemPage, ListArguments, PageRange>({
      infiniteQueryOptions: {
        initialPageParam: {offset: 0, limit: PAGE_SIZE},
        getNextPageParam: (
          {items, unreadableItems},
          _pages,
          {offset, limit},
        ) =>
          items.length + unreadableItems.length < limit
            ? undefined
            : {offset: offset + limit, limit: PAGE_SIZE},
      },
      query:
        ({queryArg: {kind, query}, pageParam}) =>
        async ({repositories}) => ({
          ...(await repositories[REPOSITORY_NAMES[kind]].list(
            query,
            pageParam,
          )),
          query,
        }),
      providesTags: (_result, _error, {kind}) => [CACHE_TAGS[kind]],
    }),
    listTags: build.query<string[], LibraryItemKind>({
      query:
        kind =>
        ({repositories}) =>
          repositories[REPOSITORY_NAMES[kind]].listTags(),
      providesTags: (_result, _error, kind) => [CACHE_TAGS[kind]],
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
