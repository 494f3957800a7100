import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useToast} from 'src/components/Toast';
import {toViewPoint} from 'src/domain/court/layout';
import {recordDefenderTrack} from 'src/domain/editor/editDefence';
import {getEndCursor} from 'src/domain/playback/schedule';
import {sampleTrack} from 'src/domain/timeline/track';
import {useTranslation} from 'src/i18n';
import {useBoard} from 'src/scenes/board/BoardContext';
import {useStage} from 'src/scenes/board/stage/StageContext';
import type {
  CourtDrag,
  CourtTouchHandlers,
} from 'src/scenes/board/touch-layer/drag';
import {useTrackSampler} from './useTrackSampler';

const COUNTDOWN_START = 3;
const COUNTDOWN_INTERVAL_MS = 700;
const RECORDING_SPEED = 0.5;

interface RecordingViewModel {
  /** 0 once the play is running. */
  readonly countdown: number;
  readonly touchHandlers: CourtTouchHandlers;
}

/** Runs one take for `defenderId`: a countdown, then the play at half speed, then the edit. */
export function useRecordingViewModel(defenderId: string): RecordingViewModel {
  const {simulation, playback, applyEdit, setTools} = useBoard();
  const {layout, pieceDrag} = useStage();
  const [countdown, setCountdown] = useState(COUNTDOWN_START);
  const t = useTranslation();
  const showToast = useToast();
  const hasDraggedRef = useRef(false);
  const isRunning = countdown === 0;
  const readSamples = useTrackSampler(isRunning);

  const prepareTake = useEffectEvent(() => {
    const {speed, isLooping, setCue, setSpeed, setIsLooping} = playback;
    pieceDrag.set({
      pieceIds: [defenderId],
      center: toViewPoint(
        layout,
        sampleTrack(simulation.tracks[defenderId], 0),
      ),
    });
    setCue({type: 'start'});
    setSpeed(RECORDING_SPEED);
    setIsLooping(false);
    return () => {
      pieceDrag.set(null);
      setSpeed(speed);
      setIsLooping(isLooping);
    };
  });
  useEffect(() => prepareTake(), []);

  const advanceCountdown = useEffectEvent(() => {
    setCountdown(countdown - 1);
    if (countdown === 1) {
      playback.play();
    }
  });
  useEffect(() => {
    const timeoutId =
      countdown > 0
        ? setTimeout(() => advanceCountdown(), COUNTDOWN_INTERVAL_MS)
        : undefined;
    return () => clearTimeout(timeoutId);
  }, [countdown]);

  const finishTake = useEffectEvent(() => {
    // An interrupted or untouched take must not replace an earlier recording.
    if (
      hasDraggedRef.current &&
      playback.cursor.get() >= getEndCursor(playback.schedule)
    ) {
      applyEdit(flow => recordDefenderTrack(flow, defenderId, readSamples()));
    } else {
      showToast(t('defence.record.nothingRecorded'));
    }
    setTools({selectedPieceId: null});
  });
  useEffect(() => {
    if (isRunning && !playback.isPlaying) {
      finishTake();
    }
  }, [isRunning, playback.isPlaying]);

  /** A drag anywhere moves the defender by the same offset, so the finger need not hide it. */
  function startDrag(): CourtDrag {
    hasDraggedRef.current = true;
    return {pieces: pieceDrag.get() ?? undefined, keepsPieces: true};
  }

  return {
    countdown,
    touchHandlers: {onTap: () => undefined, onDragStart: startDrag},
  };
}
