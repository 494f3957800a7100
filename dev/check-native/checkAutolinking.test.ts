import {checkAutolinking} from './checkAutolinking';

test('reports a library that is linked on one platform only', () => {
  const errors = checkAutolinking({
    project: {ios: {}, android: {}},
    dependencies: {'react-native-svg': {platforms: {ios: {}, android: null}}},
  });
  expect(errors.filter(error => error.includes('react-native-svg'))).toEqual([
    'react-native-svg is not autolinked on android',
  ]);
});

test('reports a project that the CLI does not find', () => {
  expect(checkAutolinking({project: {ios: {}}, dependencies: {}})).toContain(
    'react-native config finds no android project',
  );
});
