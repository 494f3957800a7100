import {useCallback} from 'react';
import {useAppDispatch} from 'src/data/redux/hooks';
import {
  previewRestore,
  restoreBackup,
} from 'src/data/redux/transfer/restoreThunks';
import type {Library} from 'src/domain/backup/library';
import type {RestorePlan} from 'src/domain/backup/planRestore';
import {useAsyncLoad, type AsyncLoad} from 'src/features/storage/useAsyncLoad';
import {useTranslation} from 'src/i18n';
import {useSubmission, type Submission} from 'src/scenes/import/useSubmission';

interface RestorePreviewViewModel {
  readonly plan: AsyncLoad<RestorePlan>;
  readonly submission: Submission;
}

export function useRestorePreviewViewModel(
  backup: Library,
): RestorePreviewViewModel {
  const t = useTranslation();
  const dispatch = useAppDispatch();
  const loadPlan = useCallback(
    () => dispatch(previewRestore(backup)),
    [dispatch, backup],
  );
  return {
    plan: useAsyncLoad(loadPlan),
    submission: useSubmission(
      () => dispatch(restoreBackup(backup)),
      t('backup.preview.restored'),
      'flow',
    ),
  };
}
