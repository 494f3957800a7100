import type {Flow, Formation} from 'src/domain/flow/types';
import type {LibraryQuery} from 'src/domain/library/query';
import type {Folder, Note, Team} from 'src/domain/library/types';

/** A stored flow or note whose rows fail validation. It stays in storage until the user deletes it. */
export interface UnreadableItem {
  readonly id: string;
  readonly title: string;
}

export interface ItemList<Item> {
  readonly items: readonly Item[];
  readonly unreadableItems: readonly UnreadableItem[];
}

export interface PageRange {
  readonly offset: number;
  readonly limit: number;
}

export interface ItemRepository<Item> {
  /** Returns one page of the matches: pinned first, then most recently updated. */
  list(query: LibraryQuery, range: PageRange): Promise<ItemList<Item>>;
  /** Skips ids that match nothing. */
  findByIds(ids: readonly string[]): Promise<ItemList<Item>>;
  /** Returns the tags in use, most used first. */
  listTags(): Promise<string[]>;
  /** Inserts or updates in one transaction. References to deleted records are dropped. */
  save(item: Item): Promise<void>;
  delete(id: string): Promise<void>;
}

/** Deleting a flow also deletes the note entries that use it. */
export interface FlowRepository extends ItemRepository<Flow> {
  /** Counts the flows that are not received and whose id is not in `excludedIds`. */
  countOwn(excludedIds: readonly string[]): Promise<number>;
}

export interface NoteRepository extends ItemRepository<Note> {
  listByFlow(flowId: string): Promise<ItemList<Note>>;
}

export interface RecordRepository<Value> {
  /** Returns the records in insertion order. */
  list(): Promise<Value[]>;
  save(value: Value): Promise<void>;
  delete(id: string): Promise<void>;
}

export interface TeamRepository {
  find(): Promise<Team | null>;
  /** Also updates the pieces of edited members and unassigns those of removed members. */
  save(team: Team): Promise<void>;
}

export interface LibraryBatch {
  readonly folders?: readonly Folder[];
  readonly formations?: readonly Formation[];
  readonly team?: Team | null;
  readonly flows?: readonly Flow[];
  readonly notes?: readonly Note[];
}

export interface Repositories {
  /** Opens and migrates the storage. Call it before anything else, and again after it fails. */
  open(): Promise<void>;
  readonly flows: FlowRepository;
  readonly notes: NoteRepository;
  /** Deleting a folder keeps its contents. */
  readonly folders: RecordRepository<Folder>;
  /** Holds the custom formations only. */
  readonly formations: RecordRepository<Formation>;
  readonly team: TeamRepository;
  /** Inserts or updates every record in one transaction. */
  saveBatch(batch: LibraryBatch): Promise<void>;
}
