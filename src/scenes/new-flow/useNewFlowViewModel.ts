import {useState} from 'react';
import type {ThumbnailOption} from 'src/components/ThumbnailGrid';
import {VIEW_RANGES, type ViewRange} from 'src/domain/court/court';
import {createFlow} from 'src/domain/flow/factories';
import type {Flow, FlowKind} from 'src/domain/flow/types';
import {useFlowCreation} from 'src/features/purchases/useFlowCreation';
import type {UpgradeSheetProps} from 'src/features/purchases/useUpgradeSheet';
import {useTranslation} from 'src/i18n';
import {useAppNavigation} from 'src/navigation/routes';
import {useTacticsOptions, type TacticsOptions} from './useTacticsOptions';

interface NewFlowViewModel {
  readonly kind: FlowKind;
  readonly tactics: TacticsOptions;
  readonly drillAreas: readonly ThumbnailOption[];
  readonly upgradeSheet: UpgradeSheetProps;
  setKind(kind: FlowKind): void;
  openBoard(): void;
  openSamples(): void;
  goBack(): void;
}

export function useNewFlowViewModel(folderId: string | null): NewFlowViewModel {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const creation = useFlowCreation();
  const tactics = useTacticsOptions();
  const [kind, setKind] = useState<FlowKind>('tactics');
  const [drillViewRange, setDrillViewRange] = useState<ViewRange>('half');

  const buildDrill = (viewRange: ViewRange): Flow =>
    createFlow({
      title: t('newFlow.defaultTitles.practice'),
      kind: 'practice',
      viewRange,
    });

  async function openBoard(): Promise<void> {
    const flow = {
      ...(kind === 'tactics'
        ? tactics.buildFlow()
        : buildDrill(drillViewRange)),
      folderId,
    };
    // The scene still receives taps while it animates out, but it has lost focus by then.
    if (navigation.isFocused() && (await creation.requestFlow(flow))) {
      navigation.replace('Board', {flowId: flow.id});
    }
  }

  return {
    kind,
    tactics,
    drillAreas: VIEW_RANGES.map(viewRange => ({
      key: viewRange,
      label: t(`board.view.ranges.${viewRange}`),
      flow: buildDrill(viewRange),
      isSelected: viewRange === drillViewRange,
      onSelect: () => setDrillViewRange(viewRange),
    })),
    upgradeSheet: creation.upgradeSheet,
    setKind,
    openBoard,
    openSamples: () => navigation.navigate('Samples', {kind, folderId}),
    goBack: navigation.goBack,
  };
}
