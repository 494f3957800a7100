import {useCallback, useEffect} from 'react';
import {AppState} from 'react-native';
import {saveDrafts} from 'src/data/redux/drafts/autosave';
import {useAppDispatch} from 'src/data/redux/hooks';
import {preferencesChanged} from 'src/data/redux/preferences/preferencesSlice';
import {useServices} from 'src/services/ServicesContext';
import {useAsyncLoad, type AsyncLoad} from './useAsyncLoad';

/** Opens the storage, and writes pending drafts whenever the app leaves the foreground. */
export function useStartup(): AsyncLoad<void> {
  const dispatch = useAppDispatch();
  const {repositories, preferenceStorage, fileSharing} = useServices();

  useEffect(() => {
    // A failure is harmless: the files stay in the cache directory until the next launch.
    fileSharing.clearCache().catch(() => undefined);
  }, [fileSharing]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', status => {
      if (status !== 'active') {
        dispatch(saveDrafts());
      }
    });
    return () => subscription.remove();
  }, [dispatch]);

  const openStorage = useCallback(async () => {
    const [preferences] = await Promise.all([
      preferenceStorage.load(),
      repositories.open(),
    ]);
    dispatch(preferencesChanged(preferences));
  }, [dispatch, preferenceStorage, repositories]);

  return useAsyncLoad(openStorage);
}
