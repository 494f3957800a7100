import {miniSerializeError, type SerializedError} from '@reduxjs/toolkit';
import {createApi, type BaseQueryFn} from '@reduxjs/toolkit/query/react';
import type {AppThunk} from 'src/data/redux/types';
import type {Services} from 'src/services';

const LIBRARY_TAGS = ['Flow', 'Note', 'Folder', 'Formation', 'Team'] as const;
export type LibraryTag = (typeof LIBRARY_TAGS)[number];

/** An endpoint's `query` returns the service call to make. */
type ServiceCall = (services: Services) => Promise<unknown>;

const runServiceCall: BaseQueryFn<
  ServiceCall,
  unknown,
  SerializedError
> = async (call, {extra}) => {
  try {
    return {data: (await call(extra as Services)) ?? null};
  } catch (error) {
    return {error: miniSerializeError(error)};
  }
};

/** Caches what the services return. Each subject adds its endpoints with injectEndpoints. */
export const libraryApi = createApi({
  reducerPath: 'library',
  baseQuery: runServiceCall,
  tagTypes: LIBRARY_TAGS,
  endpoints: () => ({}),
});

/** Invalidates `tags` and resolves once the affected queries hold fresh results. */
export function refreshQueries(
  tags: readonly LibraryTag[] = LIBRARY_TAGS,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const listRunningQueries = (): Promise<unknown>[] =>
      dispatch(libraryApi.util.getRunningQueriesThunk());
    dispatch(libraryApi.util.invalidateTags([...tags]));
    // An invalidation is deferred while any query runs, so its refetches may start in a later round.
    for (
      let queries = listRunningQueries();
      queries.length > 0;
      queries = listRunningQueries()
    ) {
      await Promise.all(queries);
    }
  };
}
