import {CommonActions} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useBackHandler} from 'src/components/Sheet/useBackHandler';
import type {FlowKind} from 'src/domain/flow/types';
import {listSampleIds, type SampleId} from 'src/domain/samples/catalog';
import {useFlowCreation} from 'src/features/purchases/useFlowCreation';
import type {UpgradeSheetProps} from 'src/features/purchases/useUpgradeSheet';
import {createSample, type Sample} from 'src/features/samples/createSample';
import {useTranslation} from 'src/i18n';
import {useAppNavigation, type RootRoutes} from 'src/navigation/routes';
import {useWindowLayout} from 'src/theme/useWindowLayout';

interface SamplesViewModel {
  readonly title: string;
  readonly kind: FlowKind;
  readonly samples: readonly Sample[];
  /** Never null on a tablet, where the preview is beside the list. */
  readonly selectedSample: Sample | null;
  /** True on a phone while the preview covers the list. */
  readonly isListCovered: boolean;
  readonly upgradeSheet: UpgradeSheetProps;
  selectKind(kind: FlowKind): void;
  selectSample(index: number): void;
  selectNextSample(): void;
  openBoard(sampleId: SampleId): void;
  goBack(): void;
}

export function useSamplesViewModel({
  kind: initialKind,
  folderId = null,
}: RootRoutes['Samples']): SamplesViewModel {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const creation = useFlowCreation();
  const {isTablet} = useWindowLayout();
  const [kind, setKind] = useState(initialKind);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const samples = useMemo(
    () => listSampleIds(kind).map(id => createSample(t, id)),
    [kind, t],
  );
  const isListCovered = isPreviewOpen && !isTablet;
  const closePreview = (): void => setIsPreviewOpen(false);
  useBackHandler(isListCovered, closePreview);

  async function openBoard(sampleId: SampleId): Promise<void> {
    const flow = {...createSample(t, sampleId).flow, folderId};
    // The scene still receives taps while it animates out, but it has lost focus by then.
    if (navigation.isFocused() && (await creation.requestFlow(flow))) {
      // Reusing Home's route keeps its filters and scroll position.
      navigation.dispatch(state =>
        CommonActions.reset({
          ...state,
          index: 1,
          routes: [state.routes[0], {name: 'Board', params: {flowId: flow.id}}],
        }),
      );
    }
  }

  return {
    title: isListCovered
      ? t(`samples.position.${kind}`, {
          number: selectedIndex + 1,
          total: samples.length,
        })
      : t('samples.title'),
    kind,
    samples,
    selectedSample: isPreviewOpen || isTablet ? samples[selectedIndex] : null,
    isListCovered,
    upgradeSheet: creation.upgradeSheet,
    selectKind: nextKind => {
      setKind(nextKind);
      setSelectedIndex(0);
    },
    selectSample: index => {
      setSelectedIndex(index);
      setIsPreviewOpen(true);
    },
    selectNextSample: () =>
      setSelectedIndex((selectedIndex + 1) % samples.length),
    openBoard,
    goBack: isListCovered ? closePreview : navigation.goBack,
  };
}
