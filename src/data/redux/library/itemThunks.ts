import {
  flowDrafted,
  noteDrafted,
  selectFlowDrafts,
  selectNoteDrafts,
} from 'src/data/redux/drafts/draftsSlice';
import {flowDeleted, noteDeleted} from 'src/data/redux/events';
import {selectPreferences} from 'src/data/redux/preferences/preferencesSlice';
import type {AppThunk} from 'src/data/redux/types';
import type {Flow} from 'src/domain/flow/types';
import {canCreateFlow} from 'src/domain/library/entitlement';
import {isNote, type FlowOrNote} from 'src/domain/library/items';
import {UNFILTERED_QUERY, mergeDrafts} from 'src/domain/library/query';
import type {LibraryItem, Note} from 'src/domain/library/types';
import type {ItemRepository} from 'src/repositories';
import {refreshQueries} from './libraryApi';

async function loadItems<Item extends LibraryItem>(
  ids: readonly string[],
  drafts: Readonly<Record<string, Item>>,
  repository: ItemRepository<Item>,
): Promise<Item[]> {
  const storedIds = ids.filter(id => !(id in drafts));
  const storedItems =
    storedIds.length > 0 ? (await repository.findByIds(storedIds)).items : [];
  return [...new Set(ids)].flatMap(
    id => drafts[id] ?? storedItems.find(item => item.id === id) ?? [],
  );
}

/** Returns the newest version of each flow, saved or not. Missing and unreadable flows are skipped. */
export function loadFlows(ids: readonly string[]): AppThunk<Promise<Flow[]>> {
  return (_dispatch, getState, {repositories}) =>
    loadItems(ids, selectFlowDrafts(getState()), repositories.flows);
}

/** Returns the newest version of each note, saved or not. Missing and unreadable notes are skipped. */
export function loadNotes(ids: readonly string[]): AppThunk<Promise<Note[]>> {
  return (_dispatch, getState, {repositories}) =>
    loadItems(ids, selectNoteDrafts(getState()), repositories.notes);
}

/** Counts the flows that take a slot, including unsaved ones. */
export function countOwnFlows(): AppThunk<Promise<number>> {
  return async (_dispatch, getState, {repositories}) => {
    const drafts = Object.values(selectFlowDrafts(getState()));
    const storedCount = await repositories.flows.countOwn(
      drafts.map(flow => flow.id),
    );
    return storedCount + drafts.filter(flow => !flow.received).length;
  };
}

/** Adds a flow that the user made. Resolves to false, adding nothing, at the flow cap. */
export function addOwnFlow(flow: Flow): AppThunk<Promise<boolean>> {
  return (dispatch, getState, {enqueueWrite}) =>
    enqueueWrite(async () => {
      const isAllowed = canCreateFlow(
        selectPreferences(getState()),
        await dispatch(countOwnFlows()),
      );
      if (isAllowed) {
        dispatch(flowDrafted(flow));
      }
      return isAllowed;
    });
}

export type ItemChanges = Partial<
  Pick<LibraryItem, 'pinned' | 'folderId' | 'tags'>
>;

/** Drafts the newest version of `item` with `changes`. updatedAt is kept, so that the list order is too. */
export function updateItem(
  item: FlowOrNote,
  changes: ItemChanges,
): AppThunk<Promise<void>> {
  return async dispatch => {
    if (isNote(item)) {
      const notes = await dispatch(loadNotes([item.id]));
      notes.forEach(note => dispatch(noteDrafted({...note, ...changes})));
    } else {
      const flows = await dispatch(loadFlows([item.id]));
      flows.forEach(flow => dispatch(flowDrafted({...flow, ...changes})));
    }
  };
}

/** Returns the titles of the notes, saved or not, that have an entry for `flowId`. */
export function listNoteTitlesByFlow(
  flowId: string,
): AppThunk<Promise<string[]>> {
  return async (_dispatch, getState, {repositories}) => {
    const drafts = selectNoteDrafts(getState());
    const {items, unreadableItems} =
      await repositories.notes.listByFlow(flowId);
    const notes = mergeDrafts(items, drafts, UNFILTERED_QUERY).filter(note =>
      note.entries.some(entry => entry.flowId === flowId),
    );
    return [...notes, ...unreadableItems].map(note => note.title);
  };
}

export function deleteFlow(flowId: string): AppThunk<Promise<void>> {
  return (dispatch, _getState, {repositories, enqueueWrite}) =>
    enqueueWrite(async () => {
      await repositories.flows.delete(flowId);
      dispatch(flowDeleted(flowId));
      await dispatch(refreshQueries(['Flow', 'Note']));
    });
}

export function deleteNote(noteId: string): AppThunk<Promise<void>> {
  return (dispatch, _getState, {repositories, enqueueWrite}) =>
    enqueueWrite(async () => {
      await repositories.notes.delete(noteId);
      dispatch(noteDeleted(noteId));
      await dispatch(refreshQueries(['Note']));
    });
}
