import type {FlowKind} from 'src/domain/flow/types';
import {COUNTER_ATTACK} from './drills/counterAttack';
import {FOUR_GOAL_GAME} from './drills/fourGoalGame';
import {KEEP_AWAY} from './drills/keepAway';
import {LADDER} from './drills/ladder';
import {SQUARE} from './drills/square';
import {THREE_COLOR_RONDO} from './drills/threeColorRondo';
import {TWO_BALL_SQUARE} from './drills/twoBallSquare';
import {WALL_PASS} from './drills/wallPass';
import {CORNER_VOLLEY} from './plays/cornerVolley';
import {DIAGONAL} from './plays/diagonal';
import {EIGHT} from './plays/eight';
import {GOAL_CLEARANCE} from './plays/goalClearance';
import {KICK_IN_BLOCK} from './plays/kickInBlock';
import {ONE_TWO} from './plays/oneTwo';
import {PARALELA} from './plays/paralela';
import {PIVOT_LAY_OFF} from './plays/pivotLayOff';

/** In the gallery's order. */
export const SAMPLE_DEFINITIONS = {
  square: SQUARE,
  keepAway: KEEP_AWAY,
  threeColorRondo: THREE_COLOR_RONDO,
  twoBallSquare: TWO_BALL_SQUARE,
  wallPass: WALL_PASS,
  ladder: LADDER,
  counterAttack: COUNTER_ATTACK,
  fourGoalGame: FOUR_GOAL_GAME,
  oneTwo: ONE_TWO,
  paralela: PARALELA,
  diagonal: DIAGONAL,
  pivotLayOff: PIVOT_LAY_OFF,
  eight: EIGHT,
  kickInBlock: KICK_IN_BLOCK,
  cornerVolley: CORNER_VOLLEY,
  goalClearance: GOAL_CLEARANCE,
};

export type SampleId = keyof typeof SAMPLE_DEFINITIONS;

export const SAMPLE_IDS = Object.keys(SAMPLE_DEFINITIONS) as SampleId[];

export function listSampleIds(kind: FlowKind): SampleId[] {
  return SAMPLE_IDS.filter(id => SAMPLE_DEFINITIONS[id].kind === kind);
}
