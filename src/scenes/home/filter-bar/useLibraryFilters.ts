import {useMemo, useState} from 'react';
import {shallowEqual} from 'react-redux';
import {useAppSelector} from 'src/data/redux/hooks';
import {foldersApi} from 'src/data/redux/library/foldersApi';
import {itemsApi} from 'src/data/redux/library/itemsApi';
import {selectDraftTags} from 'src/data/redux/library/itemSelectors';
import {
  UNFILTERED_QUERY,
  isSameQuery,
  removeMissingFilters,
  type LibraryQuery,
} from 'src/domain/library/query';
import type {Folder, LibraryItemKind} from 'src/domain/library/types';
import {useLocalization} from 'src/i18n';

export interface LibraryFilters {
  readonly query: LibraryQuery;
  /** In alphabetical order. */
  readonly folders: readonly Folder[];
  /** The tags in use, saved or not, most used first. */
  readonly knownTags: readonly string[];
  readonly hasError: boolean;
  setSearchText(searchText: string): void;
  selectFolder(folderId: string | null): void;
  toggleTag(tag: string): void;
  clearTextAndTags(): void;
  clearFilters(): void;
}

export function useLibraryFilters(kind: LibraryItemKind): LibraryFilters {
  const {languageCode} = useLocalization();
  const storedFolders = foldersApi.useListFoldersQuery();
  // Leaving out the fetch status avoids two renders for each autosave.
  const storedTags = itemsApi.useListTagsQuery(kind, {
    selectFromResult: ({data, isError}) => ({data, isError}),
  });
  const draftTags = useAppSelector(
    state => selectDraftTags(state, kind),
    shallowEqual,
  );
  const [query, setQuery] = useState(UNFILTERED_QUERY);

  const folders = useMemo(
    () =>
      (storedFolders.data ?? [])
        .filter(folder => folder.kind === kind)
        .sort((first, second) =>
          first.name.localeCompare(second.name, languageCode, {numeric: true}),
        ),
    [storedFolders.data, kind, languageCode],
  );
  const knownTags = useMemo(
    () => [...new Set([...(storedTags.data ?? []), ...draftTags])],
    [storedTags.data, draftTags],
  );

  const validQuery = removeMissingFilters(query, folders, knownTags);
  if (!isSameQuery(validQuery, query)) {
    setQuery(validQuery);
  }

  function updateQuery(changes: Partial<LibraryQuery>): void {
    setQuery(current => ({...current, ...changes}));
  }

  return {
    query,
    folders,
    knownTags,
    hasError: storedFolders.isError || storedTags.isError,
    setSearchText: searchText => updateQuery({searchText}),
    selectFolder: folderId => updateQuery({folderId}),
    toggleTag: tag =>
      updateQuery({
        tags: query.tags.includes(tag)
          ? query.tags.filter(other => other !== tag)
          : [...query.tags, tag],
      }),
    clearTextAndTags: () => updateQuery({searchText: '', tags: []}),
    clearFilters: () => setQuery(UNFILTERED_QUERY),
  };
}
