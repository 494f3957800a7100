import {saveDrafts} from 'src/data/redux/drafts/autosave';
import {selectHasSaveError} from 'src/data/redux/drafts/draftsSlice';
import {useAppDispatch, useAppSelector} from 'src/data/redux/hooks';

interface SaveStatus {
  readonly hasSaveError: boolean;
  retrySave(): void;
}

export function useSaveStatus(): SaveStatus {
  const dispatch = useAppDispatch();
  return {
    hasSaveError: useAppSelector(selectHasSaveError),
    retrySave: () => dispatch(saveDrafts()),
  };
}
