import type {ReactElement} from 'react';
import {Chip} from 'src/components/Chip';
import {SegmentedControl} from 'src/components/SegmentedControl';
import {isPassType} from 'src/domain/flow/factories';
import {RECEIVE_STYLES} from 'src/domain/flow/types';
import {useTranslation} from 'src/i18n';
import type {SheetOpenerProps} from 'src/scenes/board/sheets/types';
import {styles} from './styles';
import type {ActionInspectorViewModel} from './useActionInspectorViewModel';

/** The options that a coach changes most often for each action type. */
export function QuickOptions({
  viewModel,
  onOpenSheet,
}: SheetOpenerProps & {
  readonly viewModel: ActionInspectorViewModel;
}): ReactElement {
  const t = useTranslation();
  const {action, setOptions} = viewModel;
  if (isPassType(action.type)) {
    return (
      <SegmentedControl
        label={t('board.action.receive')}
        values={RECEIVE_STYLES}
        selectedValue={action.receive ?? 'immediate'}
        getLabel={style => t(`board.action.receiveStyles.${style}`)}
        onChange={receive => setOptions({receive})}
        style={styles.fill}
      />
    );
  }
  if (action.type === 'winBall') {
    return (
      <Chip
        variant="control"
        icon="swap-horizontal"
        trailingIcon="chevron-down"
        label={t(`board.action.winModes.${action.winMode ?? 'colour'}`)}
        onPress={() => onOpenSheet('action')}
        style={styles.fill}
      />
    );
  }
  return (
    <>
      <Chip
        variant="control"
        icon="gesture"
        label={t('board.action.redraw')}
        onPress={viewModel.startRedraw}
        style={styles.option}
      />
      {action.type === 'run' && (
        <Chip
          variant="control"
          label={t('flow.actionTypes.block')}
          isSelected={action.isBlock}
          onPress={() => setOptions({isBlock: !action.isBlock})}
          style={styles.option}
        />
      )}
    </>
  );
}
