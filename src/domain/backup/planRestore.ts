import type {Flow} from 'src/domain/flow/types';
import {canCreateFlow, type Entitlement} from 'src/domain/library/entitlement';
import type {LibraryItem, Note} from 'src/domain/library/types';
import {adoptLocalIds} from './adoptLocalIds';
import type {Library} from './library';
import {mergeTeams} from './mergeTeams';

/** The state of the device that a backup is restored to. */
export interface RestoreTarget {
  readonly library: Library;
  /** The ids of the stored flows and notes that `library` lacks because they fail validation. */
  readonly unreadableIds: ReadonlySet<string>;
  readonly ownFlowCount: number;
  readonly entitlement: Entitlement;
}

/** A backup's flows or notes, by what a restore does with them. */
export interface ItemPartition<Item extends LibraryItem = LibraryItem> {
  readonly added: Item[];
  /** The device's copy is older, and is replaced. */
  readonly updated: Item[];
  /** The device's copy is as new or newer, and stays. */
  readonly unchanged: Item[];
  /** The device's copy is unreadable. It may be newer, so it stays. */
  readonly blocked: Item[];
}

export interface RestorePlan {
  /** The records to insert or update. */
  readonly changes: Library;
  readonly flows: ItemPartition;
  readonly notes: ItemPartition;
  /** The number of added flows that become received because of the flow cap. */
  readonly overCapFlowCount: number;
}

function countEntries(item: LibraryItem | Note): number {
  return 'entries' in item ? item.entries.length : 0;
}

/** Deleting a flow removes its note entries without changing updatedAt. They return with the flow. */
function isOutdated(localItem: LibraryItem, backupItem: LibraryItem): boolean {
  return localItem.updatedAt === backupItem.updatedAt
    ? countEntries(localItem) < countEntries(backupItem)
    : localItem.updatedAt < backupItem.updatedAt;
}

/**
 * Filing, pinning and tagging do not change updatedAt, so the device's values may be the newer ones.
 * Keeping `received` means that an update neither takes nor frees a slot.
 */
function keepLocalFields<Item extends LibraryItem>(
  backupItem: Item,
  {folderId, pinned, tags, received}: Item,
): Item {
  return {...backupItem, folderId, pinned, tags, received};
}

function partitionItems<Item extends LibraryItem>(
  backupItems: readonly Item[],
  localItems: readonly Item[],
  unreadableIds: ReadonlySet<string>,
): ItemPartition<Item> {
  const localItemsById = new Map(localItems.map(item => [item.id, item]));
  const partition: ItemPartition<Item> = {
    added: [],
    updated: [],
    unchanged: [],
    blocked: [],
  };
  for (const item of backupItems) {
    const localItem = localItemsById.get(item.id);
    if (unreadableIds.has(item.id)) {
      partition.blocked.push(item);
    } else if (!localItem) {
      partition.added.push(item);
    } else if (isOutdated(localItem, item)) {
      partition.updated.push(keepLocalFields(item, localItem));
    } else {
      partition.unchanged.push(item);
    }
  }
  return partition;
}

/** Gives the free slots to `flows` in order, and marks the remaining ones as received. */
function applyFlowCap(flows: readonly Flow[], target: RestoreTarget): Flow[] {
  let {ownFlowCount} = target;
  return flows.map(flow => {
    if (flow.received || !canCreateFlow(target.entitlement, ownFlowCount)) {
      return {...flow, received: true};
    }
    ownFlowCount++;
    return flow;
  });
}

/** Clears each piece's memberId that is not in `memberIds`. The piece keeps its name and number. */
function detachMissingMembers(
  flow: Flow,
  memberIds: ReadonlySet<string>,
): Flow {
  return {
    ...flow,
    pieces: flow.pieces.map(piece =>
      piece.memberId === null || memberIds.has(piece.memberId)
        ? piece
        : {...piece, memberId: null},
    ),
  };
}

function countReceivedFlows(flows: readonly Flow[]): number {
  return flows.filter(flow => flow.received).length;
}

function listMissingRecords<Value extends {readonly id: string}>(
  backupRecords: readonly Value[],
  localRecords: readonly Value[],
): Value[] {
  const localIds = new Set(localRecords.map(({id}) => id));
  return backupRecords.filter(({id}) => !localIds.has(id));
}

/** Decides how `backup` merges into `target`. A plan deletes nothing and replaces only older copies. */
export function planRestore(
  backup: Library,
  target: RestoreTarget,
): RestorePlan {
  const {library, unreadableIds} = target;
  const source = adoptLocalIds(backup, library);
  const flows = partitionItems(source.flows, library.flows, unreadableIds);
  const notes = partitionItems(source.notes, library.notes, unreadableIds);
  const addedFlows = applyFlowCap(flows.added, target);
  const team = mergeTeams(source.team, library.team);
  const memberIds = new Set((team ?? library.team)?.members.map(({id}) => id));
  return {
    changes: {
      flows: [...addedFlows, ...flows.updated].map(flow =>
        detachMissingMembers(flow, memberIds),
      ),
      notes: [...notes.added, ...notes.updated],
      folders: listMissingRecords(source.folders, library.folders),
      formations: listMissingRecords(source.formations, library.formations),
      team,
    },
    flows,
    notes,
    overCapFlowCount:
      countReceivedFlows(addedFlows) - countReceivedFlows(flows.added),
  };
}
