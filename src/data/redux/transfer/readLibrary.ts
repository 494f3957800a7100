import type {AppThunk} from 'src/data/redux/types';
import type {Library} from 'src/domain/backup/library';
import {UNFILTERED_QUERY, mergeDrafts} from 'src/domain/library/query';
import type {LibraryItem} from 'src/domain/library/types';
import type {ItemList, ItemRepository, UnreadableItem} from 'src/repositories';

/** Bounds the rows held in memory, and the time for which validation blocks the JavaScript thread. */
const PAGE_SIZE = 200;

export interface LibrarySnapshot {
  readonly library: Library;
  /** The stored flows and notes that `library` lacks because they fail validation. */
  readonly unreadableItems: readonly UnreadableItem[];
}

async function readAllItems<Item extends LibraryItem>(
  repository: ItemRepository<Item>,
  drafts: Readonly<Record<string, Item>>,
): Promise<ItemList<Item>> {
  const items: Item[] = [];
  const unreadableItems: UnreadableItem[] = [];
  let page: ItemList<Item>;
  do {
    page = await repository.list(UNFILTERED_QUERY, {
      offset: items.length + unreadableItems.length,
      limit: PAGE_SIZE,
    });
    items.push(...page.items);
    unreadableItems.push(...page.unreadableItems);
  } while (page.items.length + page.unreadableItems.length === PAGE_SIZE);
  return {
    items: mergeDrafts(items, drafts, UNFILTERED_QUERY),
    unreadableItems: unreadableItems.filter(({id}) => !(id in drafts)),
  };
}

/** Reads the whole library, including unsaved drafts. Dispatch it inside enqueueWrite, so that no write shifts the pages. */
export function readLibrary(): AppThunk<Promise<LibrarySnapshot>> {
  return async (_dispatch, getState, {repositories}) => {
    const {drafts} = getState();
    const flows = await readAllItems(repositories.flows, drafts.flows);
    const notes = await readAllItems(repositories.notes, drafts.notes);
    return {
      library: {
        flows: flows.items,
        notes: notes.items,
        folders: await repositories.folders.list(),
        formations: await repositories.formations.list(),
        team: await repositories.team.find(),
      },
      unreadableItems: [...flows.unreadableItems, ...notes.unreadableItems],
    };
  };
}
