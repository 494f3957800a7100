import {createLocalization} from 'src/i18n';
import {formatRelativeTime} from './formatters';

const NOW = new Date(2027, 0, 15, 12).getTime();

test.each([
  [new Date(2027, 0, 15, 11, 59, 30), 'Just now'],
  [new Date(2027, 0, 15, 11, 55), '5 min ago'],
  [new Date(2027, 0, 15, 9), '3 h ago'],
  [new Date(2027, 0, 14, 23), 'Yesterday'],
  [new Date(2027, 0, 12), 'Tuesday'],
  [new Date(2027, 0, 3), '3 Jan'],
  [new Date(2026, 10, 3), '3 Nov 2026'],
])('%s is formatted as "%s"', (date, expectedText) => {
  expect(
    formatRelativeTime(createLocalization('en'), date.getTime(), NOW),
  ).toBe(expectedText);
});
