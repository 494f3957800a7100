import {fileURLToPath} from 'node:url';
import {transformAsync} from '@babel/core';
import {defineConfig, type Plugin} from 'vite';

const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const WORKLET_LIBRARY =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler|sortables)|@gorhom\/bottom-sheet)\//;
const WORKLET_USAGE =
  /worklet|useAnimated|useDerivedValue|useFrameCallback|Gesture\./;

function resolveProjectPath(relativePath: string): string {
  return fileURLToPath(new URL(`../${relativePath}`, import.meta.url));
}

/** Runs the Worklets Babel plugin, as Metro does for the phone. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    async transform(code, id) {
      const [filename] = id.split('?');
      const isCandidate =
        !/node_modules|\.cache/.test(filename) ||
        WORKLET_LIBRARY.test(filename);
      if (
        !isCandidate ||
        !/\.[jt]sx?$/.test(filename) ||
        !WORKLET_USAGE.test(code)
      ) {
        return null;
      }
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['typescript', 'jsx'],
        },
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code ? {code: result.code, map: result.map} : null;
    },
  };
}

export default defineConfig(({mode}) => ({
  root: resolveProjectPath('dev'),
  cacheDir: resolveProjectPath('.cache/vite'),
  plugins: [createWorkletsPlugin()],
  define: {__DEV__: String(mode !== 'production'), global: 'globalThis'},
  oxc: {jsx: {runtime: 'automatic'}},
  resolve: {
    extensions: EXTENSIONS,
    alias: [
      {find: /^react-native$/, replacement: 'react-native-web'},
      {find: /^(src|dev|test)\//, replacement: resolveProjectPath('$1/')},
    ],
  },
  optimizeDeps: {
    exclude: ['@op-engineering/op-sqlite', '@sqlite.org/sqlite-wasm'],
    rolldownOptions: {
      resolve: {extensions: EXTENSIONS},
      plugins: [createWorkletsPlugin()],
    },
  },
  worker: {
    format: 'es',
    rolldownOptions: {external: [/opsqlite-web-wasm-asset/]},
  },
  build: {
    outDir: resolveProjectPath('.cache/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
  },
}));
