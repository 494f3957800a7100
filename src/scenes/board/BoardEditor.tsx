import {useCallback, type ReactElement} from 'react';
import type {Flow} from 'src/domain/flow/types';
import {PlaybackBar} from 'src/features/playback/PlaybackBar';
import {useWindowLayout} from 'src/theme/useWindowLayout';
import {ActionInspector} from './action-inspector';
import {ActionList} from './action-list';
import {ActionsOverlay} from './actions-mode';
import {HolderRing} from './actions-mode/HolderRing';
import {AnnotateOverlay} from './annotate-mode';
import {AnnotationToolbar} from './annotation-toolbar';
import {BoardContext, useBoard} from './BoardContext';
import {BoardFrame} from './BoardFrame';
import {DefenceGuides} from './defence-guides';
import {DefenceOverlay} from './defence-guides/DefenceOverlay';
import {DefenceSheet} from './defence-sheet';
import {BoardHeader} from './header';
import {ModeTabs} from './mode-tabs';
import {RecordOverlay} from './record-defence';
import {RecordPanel} from './record-defence/RecordPanel';
import {SetupOverlay} from './setup-mode';
import {SetupToolbar} from './setup-mode/SetupToolbar';
import {BoardSheets} from './sheets';
import type {SheetOpenerProps} from './sheets/types';
import {useBoardSheets} from './sheets/useBoardSheets';
import {Stage} from './stage';
import {useBoardSession} from './useBoardSession';
import {ViewControls} from './view-controls';

const OVERLAYS = {
  setup: SetupOverlay,
  actions: ActionsOverlay,
  annotate: AnnotateOverlay,
  defence: DefenceOverlay,
  record: RecordOverlay,
};

function EditingControls({onOpenSheet}: SheetOpenerProps): ReactElement {
  const {
    playback,
    tools: {mode},
  } = useBoard();
  const {isLandscape} = useWindowLayout();
  const editAction = useCallback(() => onOpenSheet('action'), [onOpenSheet]);
  return (
    <>
      {isLandscape && <ActionList onEdit={editAction} />}
      {mode === 'setup' && <SetupToolbar />}
      {mode === 'actions' && <ActionInspector onOpenSheet={onOpenSheet} />}
      {mode === 'annotate' && <AnnotationToolbar />}
      {!isLandscape && <ActionList onEdit={editAction} />}
      <PlaybackBar playback={playback} />
      <ModeTabs />
    </>
  );
}

export function BoardEditor({flow}: {readonly flow: Flow}): ReactElement {
  const session = useBoardSession(flow);
  const sheets = useBoardSheets(session.playback);
  const {mode} = session.tools;
  const isEditing = mode !== 'defence' && mode !== 'record';
  const Overlay = OVERLAYS[mode];
  const underlay = (
    <>
      {mode === 'actions' && <HolderRing />}
      {mode === 'defence' && <DefenceGuides />}
    </>
  );
  return (
    <BoardContext value={session}>
      <BoardFrame
        header={<BoardHeader onOpenSheet={sheets.onOpenSheet} />}
        stage={
          <Stage underlay={underlay}>
            <Overlay />
            {isEditing && <ViewControls onOpenSheet={sheets.onOpenSheet} />}
          </Stage>
        }>
        {isEditing && <EditingControls onOpenSheet={sheets.onOpenSheet} />}
        {mode === 'record' && <RecordPanel />}
        <DefenceSheet />
        <BoardSheets {...sheets} />
      </BoardFrame>
    </BoardContext>
  );
}
