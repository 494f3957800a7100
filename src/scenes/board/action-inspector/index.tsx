import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from 'src/components/Icon';
import {IconButton} from 'src/components/IconButton';
import {Notice} from 'src/components/Notice';
import {Text} from 'src/components/Text';
import {Touchable} from 'src/components/Touchable';
import {useLocalization} from 'src/i18n';
import {formatSeconds} from 'src/i18n/formatters';
import type {SheetOpenerProps} from 'src/scenes/board/sheets/types';
import {usePanelWidth} from 'src/scenes/board/usePanelWidth';
import {spacing} from 'src/theme';
import {useWindowLayout} from 'src/theme/useWindowLayout';
import {QuickOptions} from './QuickOptions';
import {styles} from './styles';
import {useActionInspectorViewModel} from './useActionInspectorViewModel';
import {useRepair} from './useRepair';

/** Below this width, deleting is offered in the action's sheet only. */
const MIN_WIDTH_WITH_DELETE = 350;

export function ActionInspector({onOpenSheet}: SheetOpenerProps): ReactElement {
  const localization = useLocalization();
  const t = localization.translate;
  const viewModel = useActionInspectorViewModel();
  const repair = useRepair();

  const {width: windowWidth} = useWindowLayout();
  const width = usePanelWidth() ?? windowWidth - 2 * spacing.sm;

  if (repair) {
    return (
      <View style={styles.row}>
        <View style={styles.fill}>
          <Notice {...repair} />
        </View>
        <IconButton
          icon="tune-variant"
          label={t('board.action.edit')}
          onPress={() => onOpenSheet('action')}
        />
      </View>
    );
  }
  if (!viewModel) {
    return (
      <View style={styles.row}>
        <Icon name="gesture-tap" color="gold" />
        <Text variant="caption" color="textSecondary" style={styles.fill}>
          {t('board.hints.start')}
        </Text>
      </View>
    );
  }

  const {waitMode, waitMs} = viewModel.action;
  const wait =
    waitMode === 'auto'
      ? t('board.action.autoWait')
      : formatSeconds(localization, waitMs);
  return (
    <View style={styles.row}>
      <QuickOptions viewModel={viewModel} onOpenSheet={onOpenSheet} />
      <Touchable
        aria-label={t('board.action.waitLabel', {wait})}
        onPress={() => onOpenSheet('wait')}
        style={styles.waitButton}>
        <Icon name="timer-sand" size={16} />
        <Text variant="micro" color={waitMode === 'auto' ? 'text' : 'gold'}>
          {wait}
        </Text>
      </Touchable>
      <IconButton
        variant="control"
        icon="tune-variant"
        label={t('board.action.edit')}
        onPress={() => onOpenSheet('action')}
      />
      {width >= MIN_WIDTH_WITH_DELETE && (
        <IconButton
          icon="trash-can-outline"
          label={t('board.action.delete')}
          onPress={viewModel.removeAction}
        />
      )}
    </View>
  );
}
