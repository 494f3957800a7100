import type {PassStyle, ReceiveStyle} from 'src/domain/flow/types';

/** 0.8 court lengths a second. */
export const KICK_SPEED_MPS = 32;
export const PASS_SPEEDS_MPS: Record<PassStyle, number> = {
  driven: KICK_SPEED_MPS,
  soft: 12,
  lofted: 12,
};
export const RUN_SPEED_MPS = 5;
export const DRIBBLE_SPEED_MPS = 4;
export const RECEIVE_DELAYS_MS: Record<ReceiveStyle, number> = {
  immediate: 0,
  stop: 400,
  hold: 900,
};

/** 8% of the court's width, centre to centre, inclusive. */
export const WIN_BALL_RANGE_M = 1.6;
export const WIN_BALL_DURATION_MS = 600;

export function getTravelTimeMs(distanceM: number, speedMps: number): number {
  return Math.round((distanceM / speedMps) * 1000);
}
