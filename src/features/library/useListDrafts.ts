import {useIsFocused} from '@react-navigation/native';
import {useMemo} from 'react';
import {shallowEqual} from 'react-redux';
import {useAppSelector} from 'src/data/redux/hooks';
import {
  selectItemDrafts,
  type ItemDrafts,
} from 'src/data/redux/library/itemSelectors';
import type {RootState} from 'src/data/redux/types';
import type {LibraryItemKind} from 'src/domain/library/types';

/**
 * Returns the drafts to overlay on a list. Autosave drops a draft once it is written, which would
 * expose the old item in a list that has not reloaded yet, so drafts accumulate while `isListStale`.
 */
export function useListDrafts(
  kind: LibraryItemKind,
  isListStale: boolean,
): ItemDrafts {
  const isFocused = useIsFocused();
  const selectDrafts = useMemo(() => {
    let retainedDrafts: ItemDrafts = {};
    return (state: RootState) => {
      const drafts = selectItemDrafts(state, kind);
      retainedDrafts = isListStale ? {...retainedDrafts, ...drafts} : drafts;
      return retainedDrafts;
    };
  }, [kind, isListStale]);
  // A covered scene does not render again for each edit in the scene above it.
  return useAppSelector(
    selectDrafts,
    (previous, next) => !isFocused || shallowEqual(previous, next),
  );
}
