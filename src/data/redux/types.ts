import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import type {SerialQueue} from 'src/domain/createSerialQueue';
import type {Services} from 'src/services';
import type {rootReducer} from './rootReducer';

export interface ThunkContext extends Services {
  /** Orders the writes that depend on drafts, so that a slow one cannot overwrite a newer one. */
  readonly enqueueWrite: SerialQueue;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>;
