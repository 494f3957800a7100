import {
  buildSearchIndex,
  splitSearchTerms,
  type LibraryQuery,
} from 'src/domain/library/query';
import type {LibraryItem} from 'src/domain/library/types';
import type {
  ItemList,
  ItemRepository,
  PageRange,
  UnreadableItem,
} from 'src/repositories';
import type {Row, SqlExecutor, SqlValue} from './connection';
import type {Database} from './createDatabase';
import {
  IN_JSON_LIST,
  decodeChildren,
  decodeRow,
  deleteRecord,
  formatChildrenQuery,
  replaceChildren,
  selectIds,
  selectRows,
  upsertRecord,
  type ChildTable,
  type Table,
} from './statements';
import {FOLDERS} from './tables';

/** What differs between the storage of flows and of notes. */
export interface ItemStore<Item extends LibraryItem> {
  readonly table: Table;
  readonly tagTable: ChildTable;
  readonly childTables: readonly ChildTable[];
  /** Validates a decoded row, which has the rows of each child table under that table's name. */
  parseRecord(record: Row): Item;
  writeChildren(executor: SqlExecutor, item: Item): Promise<void>;
}

interface Condition {
  readonly sql: string;
  readonly parameter: SqlValue;
}

const LIST_ORDER = 'ORDER BY pinned DESC, updatedAt DESC, id';

/** A negative LIMIT means no limit in SQLite. */
const ALL_ROWS: PageRange = {offset: 0, limit: -1};

export async function readItems<Item extends LibraryItem>(
  executor: SqlExecutor,
  store: ItemStore<Item>,
  conditions: readonly Condition[],
  {limit, offset}: PageRange = ALL_ROWS,
): Promise<ItemList<Item>> {
  const whereClause = conditions.map(({sql}) => sql).join(' AND ') || 'TRUE';
  const childTables = [store.tagTable, ...store.childTables];
  const childColumns = childTables.map(
    table => `${formatChildrenQuery(table, store.table)} AS ${table.name}`,
  );
  // The page is cut in a subquery, so that children are gathered for its rows only.
  const pageQuery = `SELECT * FROM ${store.table.name} WHERE ${whereClause} ${LIST_ORDER} LIMIT ? OFFSET ?`;
  const rows = await selectRows(
    executor,
    `SELECT *, ${childColumns.join(', ')} FROM (${pageQuery}) AS ${store.table.name} ${LIST_ORDER}`,
    [...conditions.map(({parameter}) => parameter), limit, offset],
  );

  const items: Item[] = [];
  const unreadableItems: UnreadableItem[] = [];
  for (const row of rows) {
    try {
      const children = Object.fromEntries(
        childTables.map(table => [
          table.name,
          decodeChildren(table, row[table.name]),
        ]),
      );
      items.push(
        store.parseRecord({
          ...decodeRow(store.table, row),
          ...children,
          tags: children[store.tagTable.name].map(({tag}) => tag),
        }),
      );
    } catch {
      unreadableItems.push({id: String(row.id), title: String(row.title)});
    }
  }
  return {items, unreadableItems};
}

export async function writeItem<Item extends LibraryItem>(
  executor: SqlExecutor,
  store: ItemStore<Item>,
  item: Item,
): Promise<void> {
  const hasFolder =
    item.folderId !== null &&
    (await selectIds(executor, FOLDERS, [item.folderId])).size > 0;
  await upsertRecord(executor, store.table, {
    ...item,
    folderId: hasFolder ? item.folderId : null,
    searchIndex: buildSearchIndex(item),
  });
  await replaceChildren(
    executor,
    store.tagTable,
    item.id,
    item.tags.map(tag => ({tag})),
  );
  await store.writeChildren(executor, item);
}

function buildConditions(
  query: LibraryQuery,
  tagTable: ChildTable,
): Condition[] {
  return [
    // instr() has no wildcards, so "%" and "_" in a search term are literal.
    ...splitSearchTerms(query.searchText).map(term => ({
      sql: 'instr(searchIndex, ?) > 0',
      parameter: term,
    })),
    ...query.tags.map(tag => ({
      sql: `id IN (SELECT ${tagTable.parentColumn} FROM ${tagTable.name} WHERE tag = ?)`,
      parameter: tag,
    })),
    ...(query.folderId === null
      ? []
      : [{sql: 'folderId = ?', parameter: query.folderId}]),
  ];
}

export function createItemRepository<Item extends LibraryItem>(
  database: Database,
  store: ItemStore<Item>,
): ItemRepository<Item> {
  return {
    list: (query, range) =>
      database.read(executor =>
        readItems(
          executor,
          store,
          buildConditions(query, store.tagTable),
          range,
        ),
      ),
    findByIds: ids =>
      database.read(executor =>
        readItems(executor, store, [
          {sql: `id ${IN_JSON_LIST}`, parameter: JSON.stringify(ids)},
        ]),
      ),
    listTags: () =>
      database.read(async executor => {
        const rows = await selectRows(
          executor,
          `SELECT tag FROM ${store.tagTable.name} GROUP BY tag ORDER BY count(*) DESC, tag`,
        );
        return rows.map(row => String(row.tag));
      }),
    save: item => database.write(executor => writeItem(executor, store, item)),
    delete: id =>
      database.write(executor => deleteRecord(executor, store.table, id)),
  };
}
