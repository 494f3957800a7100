import type {ReactElement} from 'react';
import {MenuSheet} from 'src/components/MenuSheet';
import {PromptSheet} from 'src/components/PromptSheet';
import {SectionTitle} from 'src/components/SectionTitle';
import {SegmentedControl} from 'src/components/SegmentedControl';
import {Sheet} from 'src/components/Sheet';
import {ThumbnailGrid} from 'src/components/ThumbnailGrid';
import {VIEW_RANGES} from 'src/domain/court/court';
import {BALL_TIMING_MODES} from 'src/domain/flow/types';
import {MAX_TITLE_LENGTH} from 'src/domain/limits';
import {ShareSheet} from 'src/features/export/ShareSheet';
import {useTranslation} from 'src/i18n';
import {ActionSheets} from 'src/scenes/board/action-inspector/ActionSheets';
import {CheckPlaySheet} from 'src/scenes/board/check-play';
import {useBoardMenuViewModel} from './useBoardMenuViewModel';
import type {BoardSheetState} from './useBoardSheets';

export function BoardSheets({
  openSheet,
  moment,
  onOpenSheet,
}: BoardSheetState): ReactElement {
  const t = useTranslation();
  const viewModel = useBoardMenuViewModel();
  const {flow} = viewModel;
  const closeSheet = (): void => onOpenSheet(null);
  return (
    <>
      <MenuSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={flow.title}
        items={[
          flow.kind === 'tactics' && {
            icon: 'shield-check-outline',
            title: t('defence.check.title'),
            subtitle: t('defence.check.subtitle'),
            onPress: () => {
              viewModel.enableCheck();
              onOpenSheet('check');
            },
          },
          {
            icon: 'share-variant-outline',
            title: t('common.share'),
            onPress: () => onOpenSheet('share'),
          },
          {
            icon: 'pencil-outline',
            title: t('common.rename'),
            onPress: () => onOpenSheet('rename'),
          },
          {
            icon: 'flip-horizontal',
            title: t('board.menu.mirror'),
            onPress: viewModel.mirrorBoard,
          },
          {
            icon: 'soccer-field',
            title: t('board.view.title'),
            onPress: () => onOpenSheet('view'),
          },
          {
            icon: 'grid',
            title: t('board.view.grid'),
            isOn: flow.gridOn,
            onPress: viewModel.toggleGrid,
          },
          {
            icon: 'vector-polyline',
            title: t('board.menu.paths'),
            isOn: viewModel.arePathsVisible,
            onPress: viewModel.togglePaths,
          },
        ]}>
        {viewModel.hasSeveralBalls && (
          <>
            <SectionTitle title={t('board.menu.ballTiming')} />
            <SegmentedControl
              label={t('board.menu.ballTiming')}
              values={BALL_TIMING_MODES}
              selectedValue={flow.ballTimingMode}
              getLabel={mode => t(`board.menu.ballTimingModes.${mode}`)}
              onChange={viewModel.setBallTimingMode}
            />
          </>
        )}
      </MenuSheet>
      <PromptSheet
        isOpen={openSheet === 'rename'}
        onClose={closeSheet}
        title={t('common.rename')}
        label={t('common.title')}
        initialText={flow.title}
        maxLength={MAX_TITLE_LENGTH}
        onSubmit={viewModel.renameFlow}
      />
      <Sheet
        isOpen={openSheet === 'view'}
        onClose={closeSheet}
        title={t('board.view.title')}>
        <ThumbnailGrid
          minColumnCount={4}
          options={VIEW_RANGES.map(viewRange => ({
            key: viewRange,
            label: t(`board.view.ranges.${viewRange}`),
            flow: {...flow, viewRange},
            isSelected: viewRange === flow.viewRange,
            onSelect: () => {
              viewModel.setViewRange(viewRange);
              closeSheet();
            },
          }))}
        />
      </Sheet>
      <ShareSheet
        subject={
          openSheet === 'share'
            ? {
                type: 'flow',
                flow,
                moment,
                arePathsVisible: viewModel.arePathsVisible,
              }
            : null
        }
        onClose={closeSheet}
      />
      <CheckPlaySheet isOpen={openSheet === 'check'} onClose={closeSheet} />
      <ActionSheets openSheet={openSheet} onClose={closeSheet} />
    </>
  );
}
