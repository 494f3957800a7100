import type {ReactElement} from 'react';
import {Header} from 'src/components/Header';
import {IconButton} from 'src/components/IconButton';
import {useTranslation} from 'src/i18n';
import type {SheetOpenerProps} from 'src/scenes/board/sheets/types';
import {useBoardHeaderViewModel} from './useBoardHeaderViewModel';

export function BoardHeader({onOpenSheet}: SheetOpenerProps): ReactElement {
  const t = useTranslation();
  const {title, canUndo, canRedo, undoChange, redoChange, goBack} =
    useBoardHeaderViewModel();
  return (
    <Header
      title={title}
      isTitleCentered={false}
      onBack={goBack}
      onTitlePress={() => onOpenSheet('rename')}>
      <IconButton
        icon="undo"
        label={t('board.undo')}
        isDisabled={!canUndo}
        onPress={undoChange}
      />
      <IconButton
        icon="redo"
        label={t('board.redo')}
        isDisabled={!canRedo}
        onPress={redoChange}
      />
      <IconButton
        icon="dots-vertical"
        label={t('common.more')}
        onPress={() => onOpenSheet('menu')}
      />
    </Header>
  );
}
