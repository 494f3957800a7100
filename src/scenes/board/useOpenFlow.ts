import {useLayoutEffect} from 'react';
import {boardOpened, selectBoardFlow} from 'src/data/redux/board/boardSlice';
import {closeBoard} from 'src/data/redux/board/boardThunks';
import {useAppDispatch, useAppSelector} from 'src/data/redux/hooks';
import {createId} from 'src/domain/createId';
import type {Flow} from 'src/domain/flow/types';

/** Opens `loadedFlow` in the store while the scene is mounted, and returns its edited version. */
export function useOpenFlow(
  loadedFlow: Flow | undefined,
  isPersistent: boolean,
): Flow | null {
  const dispatch = useAppDispatch();
  const openFlow = useAppSelector(selectBoardFlow);

  useLayoutEffect(() => {
    if (!loadedFlow) {
      return undefined;
    }
    const sessionId = createId();
    dispatch(boardOpened({sessionId, flow: loadedFlow, isPersistent}));
    return () => dispatch(closeBoard(sessionId));
  }, [dispatch, loadedFlow, isPersistent]);

  return openFlow?.id === loadedFlow?.id ? openFlow : null;
}
