import {mkdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {REACT_NATIVE_CLI_PATH, runCommand, runNodeScript} from './runCommand';

const HERMESC_PATHS: Record<string, string> = {
  linux: 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
  darwin: 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
  win32: 'node_modules/hermes-compiler/hermesc/win64-bin/hermesc.exe',
};

const TOOLING_PATH_PATTERN =
  /^(dev|test|e2e|node_modules\/(react-dom|react-native-web))\/|^src\/.*\.test\.tsx?$/;

/** Bundles index.js, compiles it to Hermes bytecode, and returns the paths of its source files. */
export function buildReleaseBundle(
  platform: 'ios' | 'android',
  outputDirectory: string,
): string[] {
  const bundlePath = `${outputDirectory}/index.bundle`;
  mkdirSync(outputDirectory, {recursive: true});
  // Release builds leave minification to hermesc.
  runNodeScript(REACT_NATIVE_CLI_PATH, [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  runCommand(HERMESC_PATHS[process.platform], [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  return sources.map(source =>
    path.relative('.', source).replaceAll(path.sep, '/'),
  );
}

export function checkBundleSources(sourcePaths: readonly string[]): string[] {
  if (!sourcePaths.includes('index.js')) {
    return ['the source map does not list index.js'];
  }
  return sourcePaths
    .filter(sourcePath => TOOLING_PATH_PATTERN.test(sourcePath))
    .map(sourcePath => `${sourcePath}: is in the release bundle`);
}
