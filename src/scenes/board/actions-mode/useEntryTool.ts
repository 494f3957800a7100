import type {EntryTool} from 'src/data/redux/board/boardToolsSlice';
import type {FlowAction} from 'src/domain/flow/types';
import {useBoard} from 'src/scenes/board/BoardContext';

export function canRedraw(action: FlowAction | undefined): boolean {
  return (
    action !== undefined && action.type !== 'pass' && action.type !== 'winBall'
  );
}

/** Returns the chosen tool. "redraw" lapses when the playhead leaves the start of its action. */
export function useEntryTool(): EntryTool {
  const {flow, playback, tools} = useBoard();
  return tools.entryTool === 'redraw' &&
    !(playback.isAtActionStart && canRedraw(flow.actions[playback.actionIndex]))
    ? 'default'
    : tools.entryTool;
}
