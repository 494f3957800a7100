import {getStillDurationMs} from './slideTiming';

test.each([
  [0, 4000],
  [100, 10000],
  [1000, 20000],
])(
  'a still entry with %i characters of description shows for %i ms',
  (characterCount, expectedMs) => {
    expect(getStillDurationMs({description: 'a'.repeat(characterCount)})).toBe(
      expectedMs,
    );
  },
);
