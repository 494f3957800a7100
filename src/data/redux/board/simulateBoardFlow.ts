import {lruMemoize} from '@reduxjs/toolkit';
import type {FlowContent} from 'src/domain/flow/types';
import {simulateFlow} from 'src/domain/simulation/simulateFlow';

const SIMULATION_INPUT_KEYS = [
  'kind',
  'setPlay',
  'defenceMode',
  'ballTimingMode',
  'pieces',
  'actions',
  'defenceSettings',
  'defenderTracks',
] as const;

/** Reuses the last simulation when only the title, view, grid or annotations have changed. */
export const simulateBoardFlow = lruMemoize(
  simulateFlow,
  (previous: FlowContent, next: FlowContent) =>
    SIMULATION_INPUT_KEYS.every(key => previous[key] === next[key]),
);
