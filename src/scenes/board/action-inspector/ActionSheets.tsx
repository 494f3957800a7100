import type {ReactElement} from 'react';
import {MenuSheet} from 'src/components/MenuSheet';
import {Sheet} from 'src/components/Sheet';
import {isPassType} from 'src/domain/flow/factories';
import {useTranslation} from 'src/i18n';
import {canRedraw} from 'src/scenes/board/actions-mode/useEntryTool';
import {formatActionType} from 'src/scenes/board/labels';
import type {BoardSheetName} from 'src/scenes/board/sheets/types';
import {PassFields, WaitFields, WinBallFields} from './ActionOptionFields';
import {useActionInspectorViewModel} from './useActionInspectorViewModel';

interface Props {
  readonly openSheet: BoardSheetName | null;
  readonly onClose: () => void;
}

export function ActionSheets({openSheet, onClose}: Props): ReactElement | null {
  const t = useTranslation();
  const viewModel = useActionInspectorViewModel();
  if (!viewModel) {
    return null;
  }
  const {action, actionIndex, isLast} = viewModel;
  const title = t('board.action.title', {
    number: actionIndex + 1,
    type: formatActionType(t, action),
  });
  return (
    <>
      <Sheet
        isOpen={openSheet === 'wait'}
        onClose={onClose}
        title={title}
        isContentDraggable={false}>
        <WaitFields {...viewModel} />
      </Sheet>
      <MenuSheet
        isOpen={openSheet === 'action'}
        onClose={onClose}
        title={title}
        items={[
          canRedraw(action) && {
            icon: 'gesture',
            title: t('board.action.redraw'),
            onPress: viewModel.startRedraw,
          },
          actionIndex > 0 && {
            icon: 'arrow-left',
            title: t('board.action.moveEarlier'),
            onPress: () => viewModel.moveBy(-1),
          },
          !isLast && {
            icon: 'arrow-right',
            title: t('board.action.moveLater'),
            onPress: () => viewModel.moveBy(1),
          },
          !isLast && {
            icon: 'plus',
            title: t('board.action.insertAfter'),
            onPress: viewModel.startInsert,
          },
          {
            icon: 'trash-can-outline',
            title: t('common.delete'),
            isDestructive: true,
            onPress: viewModel.removeAction,
          },
        ]}>
        {isPassType(action.type) && <PassFields {...viewModel} />}
        {action.type === 'winBall' && <WinBallFields {...viewModel} />}
      </MenuSheet>
    </>
  );
}
