import {applyMembers} from 'src/domain/flow/pieces';
import type {Flow, Formation} from 'src/domain/flow/types';
import {UNFILTERED_QUERY, queryItems} from 'src/domain/library/query';
import type {Folder, LibraryItem, Note, Team} from 'src/domain/library/types';
import type {
  ItemRepository,
  LibraryBatch,
  RecordRepository,
  Repositories,
} from 'src/repositories';

function updateAll<Value extends {id: string}>(
  records: Map<string, Value>,
  update: (value: Value) => Value,
): void {
  records.forEach(value => records.set(value.id, update(value)));
}

function createRecordRepository<Value extends {id: string}>(
  records: Map<string, Value>,
  afterWrite: () => void,
): RecordRepository<Value> {
  return {
    list: async () => [...records.values()],
    async save(value) {
      records.set(value.id, value);
      afterWrite();
    },
    async delete(id) {
      records.delete(id);
      afterWrite();
    },
  };
}

function createMemoryItemRepository<Item extends LibraryItem>(
  items: Map<string, Item>,
  afterWrite: () => void,
): ItemRepository<Item> {
  return {
    ...createRecordRepository(items, afterWrite),
    list: async (query, {offset, limit}) => ({
      items: queryItems([...items.values()], query).slice(
        offset,
        offset + limit,
      ),
      unreadableItems: [],
    }),
    findByIds: async ids => ({
      items: queryItems(
        [...items.values()].filter(item => ids.includes(item.id)),
        UNFILTERED_QUERY,
      ),
      unreadableItems: [],
    }),
    async listTags() {
      const tags = [...items.values()].flatMap(item => item.tags);
      const countUses = (tag: string): number =>
        tags.filter(other => other === tag).length;
      return [...new Set(tags)]
        .sort()
        .sort((first, second) => countUses(second) - countUses(first));
    },
  };
}

export function createMemoryRepositories(): Repositories {
  const flows = new Map<string, Flow>();
  const notes = new Map<string, Note>();
  const folders = new Map<string, Folder>();
  const formations = new Map<string, Formation>();
  let storedTeam: Team | null = null;

  /** Does what the database's foreign keys do. */
  function repairReferences(): void {
    const getFolderId = ({folderId}: LibraryItem): string | null =>
      folderId !== null && folders.has(folderId) ? folderId : null;
    updateAll(flows, flow => ({
      ...flow,
      folderId: getFolderId(flow),
      pieces: applyMembers(flow.pieces, storedTeam?.members ?? []),
    }));
    updateAll(notes, note => ({
      ...note,
      folderId: getFolderId(note),
      entries: note.entries.filter(
        ({flowId}) => flowId === null || flows.has(flowId),
      ),
    }));
  }

  async function saveBatch(batch: LibraryBatch): Promise<void> {
    batch.folders?.forEach(folder => folders.set(folder.id, folder));
    batch.formations?.forEach(formation =>
      formations.set(formation.id, formation),
    );
    batch.flows?.forEach(flow => flows.set(flow.id, flow));
    batch.notes?.forEach(note => notes.set(note.id, note));
    storedTeam = batch.team ?? storedTeam;
    repairReferences();
  }

  return {
    open: async () => undefined,
    flows: {
      ...createMemoryItemRepository(flows, repairReferences),
      countOwn: async excludedIds =>
        [...flows.values()].filter(
          flow => !flow.received && !excludedIds.includes(flow.id),
        ).length,
    },
    notes: {
      ...createMemoryItemRepository(notes, repairReferences),
      listByFlow: async flowId => ({
        items: queryItems(
          [...notes.values()].filter(note =>
            note.entries.some(entry => entry.flowId === flowId),
          ),
          UNFILTERED_QUERY,
        ),
        unreadableItems: [],
      }),
    },
    folders: createRecordRepository(folders, repairReferences),
    formations: createRecordRepository(formations, repairReferences),
    team: {find: async () => storedTeam, save: team => saveBatch({team})},
    saveBatch,
  };
}
