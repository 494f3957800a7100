import {combineSlices} from '@reduxjs/toolkit';
import {boardSlice} from './board/boardSlice';
import {boardToolsSlice} from './board/boardToolsSlice';
import {draftsSlice} from './drafts/draftsSlice';
import {libraryApi} from './library/libraryApi';
import {preferencesSlice} from './preferences/preferencesSlice';

export const rootReducer = combineSlices(
  boardSlice,
  boardToolsSlice,
  draftsSlice,
  libraryApi,
  preferencesSlice,
);
