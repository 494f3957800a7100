import {getMark, getMarkingDistance, isMarkLocked, setMark} from './marks';
import type {AttackEstimate, Defender} from './types';

/** 15% of the court's width. */
const MIN_ADVANTAGE_M = 3;
const MIN_TOTAL_GAIN_M = 1;
const HOLDER_WEIGHT = 2;

function tryHandover(
  first: Defender,
  second: Defender,
  attack: AttackEstimate,
  tMs: number,
): void {
  const firstMark = getMark(first, attack);
  const secondMark = getMark(second, attack);
  if (
    !firstMark ||
    !secondMark ||
    isMarkLocked(first, tMs) ||
    isMarkLocked(second, tMs)
  ) {
    return;
  }
  const firstGain =
    getMarkingDistance(first, firstMark) -
    getMarkingDistance(second, firstMark);
  const secondGain =
    getMarkingDistance(second, secondMark) -
    getMarkingDistance(first, secondMark);
  const totalGain =
    firstGain * (firstMark === attack.holder ? HOLDER_WEIGHT : 1) +
    secondGain * (secondMark === attack.holder ? HOLDER_WEIGHT : 1);
  if (
    Math.max(firstGain, secondGain) > MIN_ADVANTAGE_M &&
    totalGain > MIN_TOTAL_GAIN_M
  ) {
    setMark(first, secondMark, tMs);
    setMark(second, firstMark, tMs);
  }
}

/** Swaps the marks of each pair of defenders that are better placed for each other's mark. */
export function handOverMarks(
  defenders: readonly Defender[],
  attack: AttackEstimate,
  tMs: number,
): void {
  for (let index = 0; index < defenders.length; index++) {
    for (
      let otherIndex = index + 1;
      otherIndex < defenders.length;
      otherIndex++
    ) {
      tryHandover(defenders[index], defenders[otherIndex], attack, tMs);
    }
  }
}
