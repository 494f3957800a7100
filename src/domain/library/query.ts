import {normalizeSearchText} from 'src/domain/text';
import type {Folder, LibraryItem, Note} from './types';

export interface LibraryQuery {
  readonly searchText: string;
  /** Null matches every folder. */
  readonly folderId: string | null;
  /** An item must have all of these tags. */
  readonly tags: readonly string[];
}

export const UNFILTERED_QUERY: LibraryQuery = {
  searchText: '',
  folderId: null,
  tags: [],
};

/** Returns the normalised text that search terms are matched against. */
export function buildSearchIndex(item: LibraryItem | Note): string {
  const noteTexts =
    'entries' in item
      ? [
          item.description,
          ...item.entries.flatMap(entry => [entry.title, entry.description]),
        ]
      : [];
  return normalizeSearchText(
    [item.title, ...item.tags, ...noteTexts].join('\n'),
  );
}

export function splitSearchTerms(searchText: string): string[] {
  return normalizeSearchText(searchText).split(/\s+/).filter(Boolean);
}

export function hasTextOrTagFilter(query: LibraryQuery): boolean {
  return query.tags.length > 0 || splitSearchTerms(query.searchText).length > 0;
}

export function isSameQuery(
  first: LibraryQuery,
  second: LibraryQuery,
): boolean {
  return (
    first.searchText === second.searchText &&
    first.folderId === second.folderId &&
    first.tags.length === second.tags.length &&
    first.tags.every(tag => second.tags.includes(tag))
  );
}

/** Drops the folder and the tags of `query` that are not in `folders` and `knownTags`. */
export function removeMissingFilters(
  query: LibraryQuery,
  folders: readonly Folder[],
  knownTags: readonly string[],
): LibraryQuery {
  return {
    ...query,
    folderId: folders.some(({id}) => id === query.folderId)
      ? query.folderId
      : null,
    tags: query.tags.filter(tag => knownTags.includes(tag)),
  };
}

function matchesQuery(item: LibraryItem, query: LibraryQuery): boolean {
  const searchIndex = buildSearchIndex(item);
  return (
    (query.folderId === null || item.folderId === query.folderId) &&
    query.tags.every(tag => item.tags.includes(tag)) &&
    splitSearchTerms(query.searchText).every(term => searchIndex.includes(term))
  );
}

/** Orders pinned items first, then by descending updatedAt, then by id. */
function compareItems(first: LibraryItem, second: LibraryItem): number {
  return (
    Number(second.pinned) - Number(first.pinned) ||
    second.updatedAt - first.updatedAt ||
    (first.id < second.id ? -1 : 1)
  );
}

export function queryItems<Item extends LibraryItem>(
  items: readonly Item[],
  query: LibraryQuery,
): Item[] {
  return items.filter(item => matchesQuery(item, query)).sort(compareItems);
}

/** Overlays unsaved `drafts` on `storedItems`, which are the stored results of `query`. */
export function mergeDrafts<Item extends LibraryItem>(
  storedItems: readonly Item[],
  drafts: Readonly<Record<string, Item>>,
  query: LibraryQuery,
): Item[] {
  // An insertion between the reads of two pages repeats an item.
  const storedById = new Map(storedItems.map(item => [item.id, item]));
  return [
    ...[...storedById.values()].filter(item => !(item.id in drafts)),
    ...queryItems(Object.values(drafts), query),
  ].sort(compareItems);
}
