import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {AppThunk} from 'src/data/redux/types';
import {DEFAULT_ENTITLEMENT} from 'src/domain/library/entitlement';
import type {Preferences} from 'src/services/PreferenceStorage';

const initialState: Preferences = {...DEFAULT_ENTITLEMENT, languageTag: null};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (
      state,
      {payload}: PayloadAction<Partial<Preferences>>,
    ) => ({...state, ...payload}),
  },
  selectors: {selectPreferences: state => state},
});

export const {preferencesChanged} = preferencesSlice.actions;
export const {selectPreferences} = preferencesSlice.selectors;

/** Applies `changes` at once, then stores them. Rejects if the write fails; the changes stay in memory. */
export function updatePreferences(
  changes: Partial<Preferences>,
): AppThunk<Promise<void>> {
  return (dispatch, getState, {preferenceStorage}) => {
    dispatch(preferencesChanged(changes));
    return preferenceStorage.save(selectPreferences(getState()));
  };
}
