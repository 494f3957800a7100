import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Chip} from 'src/components/Chip';
import {IconButton} from 'src/components/IconButton';
import {useTranslation} from 'src/i18n';
import {useBoard} from 'src/scenes/board/BoardContext';
import type {SheetOpenerProps} from 'src/scenes/board/sheets/types';
import {useBoardMenuViewModel} from 'src/scenes/board/sheets/useBoardMenuViewModel';
import {useStage} from 'src/scenes/board/stage/StageContext';
import {getControlPlacement} from './getControlPlacement';
import {styles} from './styles';

export function ViewControls({onOpenSheet}: SheetOpenerProps): ReactElement {
  const t = useTranslation();
  const {flow, tools, setTools} = useBoard();
  const {toggleGrid} = useBoardMenuViewModel();
  const placement = getControlPlacement(useStage().layout, flow.viewRange);
  const range = t(`board.view.ranges.${flow.viewRange}`);
  const rangeLabel = t('board.view.label', {range});
  const groupStyle = [styles.group, placement === 'top' && styles.row];
  return (
    <View style={[styles.controls, placement !== 'leftEdge' && styles.row]}>
      <View style={groupStyle}>
        {placement === 'top' && (
          <Chip
            variant="overlay"
            label={range}
            accessibilityLabel={rangeLabel}
            trailingIcon="chevron-down"
            onPress={() => onOpenSheet('view')}
          />
        )}
        {(placement === 'sides' || placement === 'leftEdge') && (
          <IconButton
            variant="overlay"
            icon="soccer-field"
            label={rangeLabel}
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
      {placement !== 'menu' && (
        <View style={groupStyle}>
          <IconButton
            variant="overlay"
            icon="grid"
            label={t('board.view.grid')}
            isSelected={flow.gridOn}
            onPress={toggleGrid}
          />
          <IconButton
            variant="overlay"
            icon="share-variant-outline"
            label={t('common.share')}
            onPress={() => onOpenSheet('share')}
          />
        </View>
      )}
    </View>
  );
}
