import type {EntryTool} from 'src/data/redux/board/boardToolsSlice';
import type {FlowAction} from 'src/domain/flow/types';
import {useBoard} from 'src/scenes/board/BoardContext';

export function canRedraw(action: FlowAction | undefined): boolean {
  return (
    action !== undefined && action.type !== 'pass' && action.type !== 'winBall'
  );
}

/** Returns the chosen tool. "redraw" lapses when the playhead moves to an action with no path. */
export function useEntryTool(): EntryTool {
  const {flow, playback, tools} = useBoard();
  return tools.entryTool === 'redraw' &&
    !canRedraw(flow.actions[playback.actionIndex])
    ? 'default'
    : tools.entryTool;
}
