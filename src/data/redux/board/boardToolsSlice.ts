import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import type {CourtZoom} from 'src/domain/court/layout';
import type {AnnotationTool, Approach} from 'src/domain/flow/types';
import {
  boardClosed,
  boardOpened,
  editRedone,
  editUndone,
  flowEdited,
} from './boardSlice';

export type BoardMode = 'setup' | 'actions' | 'annotate' | 'defence' | 'record';

/** What the next gesture in Actions mode enters. */
export type EntryTool =
  'default' | 'throughPass' | 'winBall' | 'passToHolder' | 'redraw';

/** The Board's state that is neither stored nor undone. */
export interface BoardTools {
  readonly mode: BoardMode;
  readonly zoom: CourtZoom | null;
  readonly arePathsVisible: boolean;
  readonly isCheckEnabled: boolean;
  /** Replaces the flow's approach while a "Check play" result is replayed. */
  readonly previewApproach: Approach | null;
  readonly entryTool: EntryTool;
  /** The palette item that a tap on the empty court adds. */
  readonly paletteIndex: number | null;
  readonly selectedBallId: string | null;
  readonly selectedPieceId: string | null;
  readonly selectedAnnotationId: string | null;
  readonly annotationTool: AnnotationTool;
  /** The shape or symbol to draw. Null selects the tool's first. */
  readonly annotationVariant: string | null;
  readonly annotationColorIndex: number;
  readonly annotationSize: number;
}

/** The fields that a change of mode resets. */
const INITIAL_MODE_STATE = {
  entryTool: 'default',
  paletteIndex: null,
  previewApproach: null,
  selectedPieceId: null,
  selectedAnnotationId: null,
} as const;

const initialState: BoardTools = {
  ...INITIAL_MODE_STATE,
  mode: 'actions',
  zoom: null,
  arePathsVisible: true,
  isCheckEnabled: false,
  selectedBallId: null,
  annotationTool: 'pen',
  annotationVariant: null,
  annotationColorIndex: 3,
  annotationSize: 1,
};

export const boardToolsSlice = createSlice({
  name: 'boardTools',
  initialState,
  reducers: {
    toolsChanged: (state, {payload}: PayloadAction<Partial<BoardTools>>) =>
      Object.assign(state, payload),
    modeChanged: (state, {payload: mode}: PayloadAction<BoardMode>) =>
      Object.assign(state, INITIAL_MODE_STATE, {mode}),
  },
  extraReducers: builder =>
    builder
      .addCase(boardOpened, (_, {payload: {flow}}) => ({
        ...initialState,
        mode:
          flow.kind === 'practice' && flow.actions.length === 0
            ? 'setup'
            : 'actions',
      }))
      .addCase(boardClosed, () => initialState)
      .addMatcher(isAnyOf(flowEdited, editUndone, editRedone), state => {
        state.entryTool = 'default';
      }),
  selectors: {selectBoardTools: state => state},
});

export const {toolsChanged, modeChanged} = boardToolsSlice.actions;
export const {selectBoardTools} = boardToolsSlice.selectors;
