import {checkBundleSources} from './releaseBundle';

test('accepts app and library sources', () => {
  expect(
    checkBundleSources([
      'index.js',
      'src/App.tsx',
      'node_modules/library/dev/index.js',
    ]),
  ).toEqual([]);
});

test.each([
  'dev/stand-ins/createFakeBilling.ts',
  'test/builders.ts',
  'src/domain/text.test.ts',
  'node_modules/react-native-web/dist/index.js',
])('reports %s', path => {
  expect(checkBundleSources(['index.js', path])).toEqual([
    `${path}: is in the release bundle`,
  ]);
});

test('reports source paths that are not relative to the project root', () => {
  expect(checkBundleSources(['../paralela/index.js'])).toEqual([
    'the source map does not list index.js',
  ]);
});
