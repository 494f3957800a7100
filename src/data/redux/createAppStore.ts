import {configureStore, type Store} from '@reduxjs/toolkit';
import {createSerialQueue} from 'src/domain/createSerialQueue';
import type {Services} from 'src/services';
import {createAutosaveMiddleware} from './drafts/autosave';
import {libraryApi} from './library/libraryApi';
import {rootReducer} from './rootReducer';
import type {AppDispatch, RootState, ThunkContext} from './types';

export type AppStore = Store<RootState> & {dispatch: AppDispatch};

export function createAppStore(services: Services): AppStore {
  const extraArgument: ThunkContext = {
    ...services,
    enqueueWrite: createSerialQueue(),
  };
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      // The development checks traverse every path point of the undo history on each action.
      getDefaultMiddleware({
        thunk: {extraArgument},
        immutableCheck: false,
        serializableCheck: false,
      }).concat(libraryApi.middleware, createAutosaveMiddleware()),
  });
}
