import {createContext, useContext} from 'react';
import type {BoardMode, BoardTools} from 'src/data/redux/board/boardToolsSlice';
import type {PassCheck} from 'src/domain/check-play/checkPlay';
import type {FlowEdit} from 'src/domain/editor/rejection';
import type {Flow} from 'src/domain/flow/types';
import type {Simulation} from 'src/domain/simulation/simulateFlow';
import type {Playback} from 'src/features/playback/types';

/** What the Board's sub-scenes share. */
export interface BoardSession {
  readonly flow: Flow;
  readonly simulation: Simulation;
  readonly playback: Playback;
  readonly tools: BoardTools;
  /** Empty until the coach turns "Check play" on. */
  readonly passChecks: readonly PassCheck[];
  /** Applies one undoable edit and returns the new flow. A rejection shows a toast and returns null. */
  applyEdit(edit: FlowEdit): Flow | null;
  setTools(changes: Partial<BoardTools>): void;
  setMode(mode: BoardMode): void;
}

export const BoardContext = createContext<BoardSession | null>(null);

export function useBoard(): BoardSession {
  const session = useContext(BoardContext);
  if (!session) {
    throw new Error('useBoard was called outside BoardContext');
  }
  return session;
}
