const TOOLING_IMPORTS = [
  'dev/*',
  'test/*',
  'e2e/*',
  'react-dom',
  'react-native-web',
];
const ADAPTER_IMPORTS = ['src/adapters/*'];
const STORE_IMPORTS = ['src/data/*', 'react-redux', '@reduxjs/*'];
const SCENE_IMPORTS = ['src/scenes/*'];
const SCENE_NAMES = require('node:fs')
  .readdirSync(`${__dirname}/src/scenes`, {withFileTypes: true})
  .filter(entry => entry.isDirectory())
  .map(entry => entry.name);

/** Returns an override that forbids `patterns` in `files`. The last matching override applies. */
function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: ['*.test.ts', '*.test.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: [...TOOLING_IMPORTS, ...patterns]},
      ],
    },
  };
}

function restrictSceneImports(sceneName) {
  const patterns = [
    ...ADAPTER_IMPORTS,
    ...SCENE_IMPORTS,
    `!src/scenes/${sceneName}`,
    '../*',
  ];
  return [
    restrictImports([`src/scenes/${sceneName}/**`], patterns),
    restrictImports(
      [`src/scenes/${sceneName}/**/*.tsx`],
      [...patterns, ...STORE_IMPORTS],
    ),
  ];
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/.cache', '/android', '/ios', '/coverage'],
  overrides: [
    {
      files: ['src/**', 'dev/**'],
      excludedFiles: ['*.test.ts', '*.test.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
      },
    },
    {
      files: ['src/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          'window',
          'document',
          'structuredClone',
          'TextDecoder',
        ],
      },
    },
    {
      files: ['*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
    },
    {files: ['test/**'], env: {jest: true}},
    restrictImports(['src/**'], ADAPTER_IMPORTS),
    restrictImports(['src/adapters/**'], [...STORE_IMPORTS, ...SCENE_IMPORTS]),
    restrictImports(
      ['src/domain/**'],
      ['react', 'react-*', '@react*', '@reduxjs/*', 'src/*', '!src/domain'],
    ),
    restrictImports(
      ['src/components/**', 'src/theme/**'],
      [
        ...ADAPTER_IMPORTS,
        ...STORE_IMPORTS,
        ...SCENE_IMPORTS,
        'src/features/*',
      ],
    ),
    restrictImports(
      ['src/features/**'],
      [...ADAPTER_IMPORTS, ...SCENE_IMPORTS],
    ),
    restrictImports(
      ['src/features/**/*.tsx'],
      [...ADAPTER_IMPORTS, ...SCENE_IMPORTS, ...STORE_IMPORTS],
    ),
    ...SCENE_NAMES.flatMap(restrictSceneImports),
  ],
};
