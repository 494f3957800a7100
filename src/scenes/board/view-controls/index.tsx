import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Chip} from 'src/components/Chip';
import {IconButton} from 'src/components/IconButton';
import {useTranslation} from 'src/i18n';
import {useBoard} from 'src/scenes/board/BoardContext';
import type {SheetOpenerProps} from 'src/scenes/board/sheets/types';
import {hasSideMargin} from 'src/scenes/board/stage/hasSideMargin';
import {useStage} from 'src/scenes/board/stage/StageContext';
import {styles} from './styles';

/** The room above the goal line that a row of buttons needs. */
const BUTTON_ROW_HEIGHT_PT = 56;
const RANGE_CHIP_WIDTH_PT = 68;

export function ViewControls({onOpenSheet}: SheetOpenerProps): ReactElement {
  const t = useTranslation();
  const {flow, tools, applyEdit, setTools} = useBoard();
  const {layout} = useStage();
  const range = t(`board.view.ranges.${flow.viewRange}`);
  const rangeLabel = t('board.view.label', {range});
  // Where the court reaches the top of the stage, the buttons shrink and stack to keep its corners free.
  const isStacked =
    layout.isRotated ||
    (hasSideMargin(layout) && layout.origin.y < BUTTON_ROW_HEIGHT_PT);
  const isRangeCompact = isStacked && layout.origin.x < RANGE_CHIP_WIDTH_PT;
  return (
    <View style={styles.controls}>
      <View style={styles.group}>
        {isRangeCompact ? (
          <IconButton
            variant="overlay"
            icon="soccer-field"
            label={rangeLabel}
            onPress={() => onOpenSheet('view')}
          />
        ) : (
          <Chip
            variant="overlay"
            label={range}
            accessibilityLabel={rangeLabel}
            trailingIcon="chevron-down"
            onPress={() => onOpenSheet('view')}
          />
        )}
        {tools.zoom && (
          <IconButton
            variant="overlay"
            icon="magnify-minus-outline"
            label={t('board.view.resetZoom')}
            onPress={() => setTools({zoom: null})}
          />
        )}
      </View>
      <View style={[styles.group, isStacked && styles.stacked]}>
        <IconButton
          variant="overlay"
          icon="grid"
          label={t('board.view.grid')}
          isSelected={flow.gridOn}
          onPress={() =>
            applyEdit(current => ({...current, gridOn: !current.gridOn}))
          }
        />
        <IconButton
          variant="overlay"
          icon="share-variant-outline"
          label={t('common.share')}
          onPress={() => onOpenSheet('share')}
        />
      </View>
    </View>
  );
}
