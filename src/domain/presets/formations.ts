import {toStoredPoint} from 'src/domain/court/court';
import type {Formation, FormationPosition} from 'src/domain/flow/types';

export type Coordinates = readonly [xM: number, yM: number];

export function placeAttackers(
  ...coordinates: Coordinates[]
): FormationPosition[] {
  return coordinates.map(([x, y]) => ({
    role: 'attacker',
    ...toStoredPoint({x, y}),
  }));
}

export function placeGoalkeeper(yM: number = 38): FormationPosition {
  return {role: 'goalkeeper', ...toStoredPoint({x: 10, y: yM})};
}

const PRESET_POSITIONS = {
  '3-1': [
    ...placeAttackers([10, 19], [2.5, 15], [17.5, 15], [10, 7]),
    placeGoalkeeper(),
  ],
  '4-0': [
    ...placeAttackers([7, 20], [13, 20], [2, 16], [18, 16]),
    placeGoalkeeper(),
  ],
  '2-2': [
    ...placeAttackers([5, 19], [15, 19], [4, 8], [16, 8]),
    placeGoalkeeper(),
  ],
  '2-1-1': [
    ...placeAttackers([6, 20], [14, 20], [17, 13], [9, 7]),
    placeGoalkeeper(),
  ],
  '1-2-1': [
    ...placeAttackers([10, 21], [3, 13], [17, 13], [10, 5.5]),
    placeGoalkeeper(),
  ],
  '1-3': [
    ...placeAttackers([10, 19], [2.5, 9], [10, 7], [17.5, 9]),
    placeGoalkeeper(),
  ],
  powerPlay: [
    placeGoalkeeper(16),
    ...placeAttackers([4, 12], [16, 12], [1.5, 2.5], [18.5, 2.5]),
  ],
  goalClearance: [
    placeGoalkeeper(),
    ...placeAttackers([3, 34], [17, 30], [10, 29], [10, 20]),
  ],
};

export type PresetFormationId = keyof typeof PRESET_POSITIONS;

export const PRESET_FORMATION_IDS = Object.keys(
  PRESET_POSITIONS,
) as PresetFormationId[];

export function getPresetFormation(
  id: PresetFormationId,
  name: string = id,
): Formation {
  return {id, name, builtIn: true, positions: PRESET_POSITIONS[id]};
}
