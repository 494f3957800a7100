import type {NoteEntry} from 'src/domain/library/types';
import type {NumberRange} from 'src/domain/limits';
import {countCharacters} from 'src/domain/text';

/** How long the Presenter shows a flow's starting positions before playing it. */
export const START_DELAY_MS = 1000;
/** How long the Presenter shows a flow's final positions before the next entry. */
export const END_DELAY_MS = 1500;

const STILL_DURATION_RANGE_MS: NumberRange = {min: 4000, max: 20000};
const READING_MS_PER_CHARACTER = 60;

/** Returns how long the Presenter shows an entry that has no animation. */
export function getStillDurationMs({
  description,
}: Pick<NoteEntry, 'description'>): number {
  const {min, max} = STILL_DURATION_RANGE_MS;
  return Math.min(
    max,
    min + countCharacters(description) * READING_MS_PER_CHARACTER,
  );
}
