import {createAction} from '@reduxjs/toolkit';
import type {Team} from 'src/domain/library/types';

// Stored changes that the in-memory flows and notes must follow.
export const teamSaved = createAction<Team>('library/teamSaved');
export const flowDeleted = createAction<string>('library/flowDeleted');
export const noteDeleted = createAction<string>('library/noteDeleted');
export const folderDeleted = createAction<string>('library/folderDeleted');
