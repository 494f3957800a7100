import type {Approach} from 'src/domain/flow/types';

export const TICK_MS = 50;
export const TICK_S = TICK_MS / 1000;
export const BASE_SPEED_MPS = 6;
export const PRESS_LINE_Y_M: Record<Approach, number> = {
  full: 40,
  front: 30,
  half: 20,
  own: 13,
};

/** A defender closes on another player no faster than the remaining gap divided by this. */
export const BRAKING_TIME_S = 0.25;
