import {buildFlow} from 'test/builders';
import {
  PAGE_FOOTER_HEIGHT,
  PAGE_SIZE,
  paginatePlan,
  type PlanEntry,
} from './planSheetLayout';

const ENTRY: PlanEntry = {
  index: 0,
  displayTitle: 'Corner',
  description: '',
  flow: buildFlow(),
  startMinute: 0,
  endMinute: 10,
};

function listCards(...entries: Partial<PlanEntry>[]) {
  return paginatePlan(
    '',
    entries.map(fields => ({...ENTRY, ...fields})),
  ).flat();
}

test('a page has the proportions of A4', () => {
  expect(PAGE_SIZE.width / PAGE_SIZE.height).toBeCloseTo(210 / 297, 5);
});

test('three entries with diagrams fit one page', () => {
  expect(paginatePlan('', [ENTRY, ENTRY, ENTRY])).toHaveLength(1);
});

test("the note's description comes before the entries", () => {
  const [[firstCard]] = paginatePlan('Bring bibs', [ENTRY]);
  expect(firstCard.body.lines).toEqual(['Bring bibs']);
});

test('an entry with no flow has no diagram', () => {
  expect(listCards({flow: null})).toMatchObject([{diagram: null}]);
});

test('consecutive blank lines count as one', () => {
  expect(listCards({description: 'a\r\n\r\n \r\n\r\nb'})[0].body.lines).toEqual(
    ['a', '', 'b'],
  );
});

test('a description longer than a page continues under the same heading', () => {
  expect(listCards({description: 'a\n'.repeat(60)})).toMatchObject([
    {heading: {isContinuation: false}},
    {heading: {isContinuation: true}, diagram: null},
  ]);
});

describe.each([
  ['words', 'pass '.repeat(200)],
  ['Japanese', '守備'.repeat(500)],
  ['emoji', '🥅'.repeat(1000)],
  ['line breaks', 'a\n'.repeat(500)],
])('50 entries with 1000 characters of %s', (_name, description) => {
  const cards = listCards(...Array.from({length: 50}, () => ({description})));

  test('lose no text', () => {
    const drawnText = cards.flatMap(card => card.body.lines).join('');
    expect(drawnText.replace(/\s/g, '')).toBe(
      description.replace(/\s/g, '').repeat(50),
    );
  });

  test('stay above the footer', () => {
    expect(
      Math.max(...cards.map(card => card.y + card.height)),
    ).toBeLessThanOrEqual(PAGE_SIZE.height - PAGE_FOOTER_HEIGHT);
  });
});
