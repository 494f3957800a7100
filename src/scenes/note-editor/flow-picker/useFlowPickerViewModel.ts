import {useDeferredValue, useMemo, useState} from 'react';
import type {Flow} from 'src/domain/flow/types';
import {UNFILTERED_QUERY} from 'src/domain/library/query';
import type {Note} from 'src/domain/library/types';
import {getRemainingEntryCount} from 'src/domain/note/editNote';
import {useFlowList, type PagedList} from 'src/features/library/useItemList';

export interface FlowPickerViewModel {
  readonly list: PagedList<Flow>;
  readonly searchText: string;
  /** In the order of selection. A change of search keeps them. */
  readonly selectedFlows: readonly Flow[];
  /** True when the selection would bring the note to MAX_ENTRY_COUNT. */
  readonly isAtLimit: boolean;
  setSearchText(searchText: string): void;
  toggleFlow(flow: Flow): void;
  clearSelection(): void;
}

export function useFlowPickerViewModel(note: Note): FlowPickerViewModel {
  const [searchText, setSearchText] = useState('');
  const [selectedFlows, setSelectedFlows] = useState<readonly Flow[]>([]);
  const deferredSearchText = useDeferredValue(searchText);
  const query = useMemo(
    () => ({...UNFILTERED_QUERY, searchText: deferredSearchText}),
    [deferredSearchText],
  );
  return {
    list: useFlowList(query),
    searchText,
    selectedFlows,
    isAtLimit: selectedFlows.length >= getRemainingEntryCount(note),
    setSearchText,
    toggleFlow: flow =>
      setSelectedFlows(current =>
        current.some(({id}) => id === flow.id)
          ? current.filter(({id}) => id !== flow.id)
          : [...current, flow],
      ),
    clearSelection: () => setSelectedFlows([]),
  };
}
