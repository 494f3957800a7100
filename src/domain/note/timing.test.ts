import {buildEntry} from 'test/builders';
import {computeEntryTimes, getTotalMinutes} from './timing';

describe('getTotalMinutes', () => {
  it('sums the minutes of the entries', () => {
    const entries = [10, 15, 5].map(minutes => buildEntry({minutes}));

    expect(getTotalMinutes({entries})).toBe(30);
  });

  it('returns 0 for a note with no entries', () => {
    expect(getTotalMinutes({entries: []})).toBe(0);
  });
});

describe('computeEntryTimes', () => {
  it('starts each entry where the previous one ends', () => {
    const entries = [{minutes: 10}, {minutes: 0}, {minutes: 15}];

    expect(computeEntryTimes(entries)).toEqual([
      {startMinute: 0, endMinute: 10},
      {startMinute: 10, endMinute: 10},
      {startMinute: 10, endMinute: 25},
    ]);
  });
});
