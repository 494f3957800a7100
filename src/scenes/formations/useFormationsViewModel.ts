import {useCallback, useState} from 'react';
import {useToast} from 'src/components/Toast';
import {useAppDispatch} from 'src/data/redux/hooks';
import {formationsApi} from 'src/data/redux/library/formationsApi';
import {loadFlows} from 'src/data/redux/library/itemThunks';
import type {Formation} from 'src/domain/flow/types';
import {
  createCustomFormation,
  extractFormationPositions,
  hasFormationNamed,
} from 'src/domain/presets/customFormations';
import {
  useConfirmedDeletion,
  type ConfirmedDeletion,
} from 'src/features/library/useConfirmedDeletion';
import {useAsyncLoad, type AsyncLoad} from 'src/features/storage/useAsyncLoad';
import {useTranslation} from 'src/i18n';

export interface FormationsViewModel {
  readonly isLoading: boolean;
  readonly hasError: boolean;
  /** Newest first. */
  readonly formations: readonly Formation[];
  /** The flow's starting positions, named after the flow, until they are saved. */
  readonly unsavedFormation: Formation | null;
  /** True if the flow is missing or has no attacking side. */
  readonly hasNoPositions: boolean;
  readonly isNaming: boolean;
  readonly deletion: ConfirmedDeletion<Formation>;
  retryLoad(): void;
  setIsNaming(isNaming: boolean): void;
  validateName(name: string): string | null;
  savePositions(name: string): Promise<void>;
}

function useFlowFormation(
  flowId: string | undefined,
): AsyncLoad<Formation | null> {
  const dispatch = useAppDispatch();
  return useAsyncLoad(
    useCallback(async () => {
      const [flow] = await dispatch(loadFlows(flowId ? [flowId] : []));
      const positions = flow ? extractFormationPositions(flow) : [];
      return positions.length > 0
        ? createCustomFormation(flow.title, positions)
        : null;
    }, [dispatch, flowId]),
  );
}

export function useFormationsViewModel(
  flowId: string | undefined,
): FormationsViewModel {
  const t = useTranslation();
  const showToast = useToast();
  const listQuery = formationsApi.useListFormationsQuery();
  const [saveFormation, {isSuccess: isSaved}] =
    formationsApi.useSaveFormationMutation();
  const [deleteFormation] = formationsApi.useDeleteFormationMutation();
  const flowFormation = useFlowFormation(flowId);
  const [isNaming, setIsNaming] = useState(false);
  const deletion = useConfirmedDeletion<Formation>(({id}) =>
    deleteFormation(id).unwrap(),
  );
  const formations = [...(listQuery.data ?? [])].reverse();

  async function savePositions(name: string): Promise<void> {
    if (flowFormation.value) {
      await saveFormation({...flowFormation.value, name}).unwrap();
      showToast(t('team.formations.savedToast'));
    }
  }

  return {
    isLoading: listQuery.isLoading || flowFormation.status === 'loading',
    hasError: listQuery.isError || flowFormation.status === 'error',
    formations,
    unsavedFormation: isSaved ? null : (flowFormation.value ?? null),
    hasNoPositions: flowId !== undefined && flowFormation.value === null,
    isNaming,
    deletion,
    retryLoad: () => {
      listQuery.refetch();
      flowFormation.retry();
    },
    setIsNaming,
    validateName: name =>
      hasFormationNamed(formations, name)
        ? t('team.formations.duplicateName')
        : null,
    savePositions,
  };
}
