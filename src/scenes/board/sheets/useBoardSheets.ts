import {useCallback, useState} from 'react';
import {useLatestRef} from 'src/components/useLatestRef';
import type {Moment} from 'src/domain/playback/schedule';
import type {Playback} from 'src/features/playback/types';
import type {BoardSheetName, SheetOpenerProps} from './types';

export interface BoardSheetState extends SheetOpenerProps {
  readonly openSheet: BoardSheetName | null;
  /** What the court showed when the sheet opened. */
  readonly moment: Moment;
}

/** Opening a sheet pauses playback, which would otherwise change the action or the frame that it is about. */
export function useBoardSheets(playback: Playback): BoardSheetState {
  const [state, setState] = useState<Omit<BoardSheetState, 'onOpenSheet'>>({
    openSheet: null,
    moment: {tMs: 0, actionIndex: 0},
  });
  const playbackRef = useLatestRef(playback);

  const onOpenSheet = useCallback(
    (openSheet: BoardSheetName | null) => {
      const {isPlaying, pause, playheadMs, actionIndex} = playbackRef.current;
      if (openSheet !== null && isPlaying) {
        pause();
      }
      setState({openSheet, moment: {tMs: playheadMs.get(), actionIndex}});
    },
    [playbackRef],
  );

  return {...state, onOpenSheet};
}
