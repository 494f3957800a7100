import {useCallback, useState, type ReactElement} from 'react';
import type {Flow} from 'src/domain/flow/types';
import {PlaybackBar} from 'src/features/playback/PlaybackBar';
import {useWindowLayout} from 'src/theme/useWindowLayout';
import {ActionInspector} from './action-inspector';
import {ActionList} from './action-list';
import {ActionsOverlay} from './actions-mode';
import {HolderRing} from './actions-mode/HolderRing';
import {AnnotateOverlay} from './annotate-mode';
import {AnnotationToolbar} from './annotation-toolbar';
import {BoardContext} from './BoardContext';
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
import type {BoardSheetName} from './sheets/types';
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

export function BoardEditor({flow}: {readonly flow: Flow}): ReactElement {
  const session = useBoardSession(flow);
  const {isLandscape} = useWindowLayout();
  const [openSheet, setOpenSheet] = useState<BoardSheetName | null>(null);
  const {mode} = session.tools;
  const Overlay = OVERLAYS[mode];
  const editAction = useCallback(() => setOpenSheet('action'), []);
  return (
    <BoardContext value={session}>
      <BoardFrame
        header={<BoardHeader onOpenSheet={setOpenSheet} />}
        stage={
          <Stage
            underlay={
              <>
                {mode === 'actions' && <HolderRing />}
                {mode === 'defence' && <DefenceGuides />}
              </>
            }>
            <Overlay />
            {mode !== 'defence' && mode !== 'record' && (
              <ViewControls onOpenSheet={setOpenSheet} />
            )}
          </Stage>
        }>
        {mode === 'record' && <RecordPanel />}
        {mode !== 'defence' && mode !== 'record' && (
          <>
            {isLandscape && <ActionList onEdit={editAction} />}
            {mode === 'setup' && <SetupToolbar />}
            {mode === 'actions' && (
              <ActionInspector onOpenSheet={setOpenSheet} />
            )}
            {mode === 'annotate' && <AnnotationToolbar />}
            {!isLandscape && <ActionList onEdit={editAction} />}
            <PlaybackBar playback={session.playback} />
            <ModeTabs />
          </>
        )}
        <DefenceSheet />
        <BoardSheets openSheet={openSheet} onOpenSheet={setOpenSheet} />
      </BoardFrame>
    </BoardContext>
  );
}
