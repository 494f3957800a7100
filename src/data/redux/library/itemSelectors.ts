import {
  selectFlowDrafts,
  selectNoteDrafts,
} from 'src/data/redux/drafts/draftsSlice';
import type {RootState} from 'src/data/redux/types';
import type {FlowOrNote} from 'src/domain/library/items';
import type {LibraryItemKind} from 'src/domain/library/types';

export type ItemDrafts = Readonly<Record<string, FlowOrNote>>;

export function selectItemDrafts(
  state: RootState,
  kind: LibraryItemKind,
): ItemDrafts {
  return kind === 'flow' ? selectFlowDrafts(state) : selectNoteDrafts(state);
}

export function selectDraftTags(
  state: RootState,
  kind: LibraryItemKind,
): string[] {
  return Object.values(selectItemDrafts(state, kind)).flatMap(
    item => item.tags,
  );
}

export function selectOwnFlowDraftIds(state: RootState): string[] {
  return Object.values(selectFlowDrafts(state))
    .filter(flow => !flow.received)
    .map(flow => flow.id);
}
