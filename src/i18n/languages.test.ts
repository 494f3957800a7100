import {createLocalization} from 'src/i18n';
import {formatRelativeTime, formatSeconds} from './formatters';
import {LANGUAGES, resolveLanguage} from './languages';

/** Returns each text of `node` with its dotted key. */
function listTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listTexts(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(code) {
  return Object.fromEntries(
    listTexts(LANGUAGES[code].translations).map(([key, text]) => [
      key,
      (text.match(/%\{\w+\}/g) ?? [])
        .filter(name => name !== '%{count}' || !key.endsWith('.one'))
        .sort(),
    ]),
  );
}

test.each([
  [['pt-BR'], 'pt'],
  [['de-DE', 'es-419', 'en-US'], 'es'],
  [['de-DE'], 'en'],
])('the device languages %j resolve to "%s"', (languageTags, expectedCode) => {
  expect(resolveLanguage(languageTags)).toBe(expectedCode);
});

test.each(['ja', 'es', 'pt'])(
  'every "%s" text has the placeholders of its English text',
  code => {
    expect(listPlaceholders(code)).toEqual(listPlaceholders('en'));
  },
);

test.each([
  ['es', 1, '1 acción'],
  ['es', 2, '2 acciones'],
  ['pt', 2, '2 ações'],
  ['ja', 1, '1アクション'],
])('"%s" counts %i actions as "%s"', (code, count, expectedText) => {
  expect(createLocalization(code).translate('flow.actionCount', {count})).toBe(
    expectedText,
  );
});

test.each([
  ['ja', '2026年11月3日'],
  ['es', '3 nov 2026'],
  ['pt', '3 de nov de 2026'],
])('"%s" formats an old date as "%s"', (code, expectedText) => {
  expect(
    formatRelativeTime(
      createLocalization(code),
      new Date(2026, 10, 3).getTime(),
      new Date(2027, 0, 15).getTime(),
    ),
  ).toBe(expectedText);
});

test('Spanish uses a decimal comma', () => {
  expect(formatSeconds(createLocalization('es'), 1500)).toBe('1,5 s');
});

test.each(['%{minutes}', '{{minutes}}', "$& $' 100%", '_#$#_'])(
  'the user text "%s" is inserted unchanged',
  title => {
    expect(
      createLocalization('en').translate('notes.entry.label', {
        title,
        minutes: 5,
      }),
    ).toBe(`${title}, 5 min`);
  },
);
