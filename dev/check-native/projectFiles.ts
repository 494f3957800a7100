import {readFileSync} from 'node:fs';
import {globSync} from 'tinyglobby';

/** File contents by path from the project root. */
export type ProjectFiles = Readonly<Record<string, string>>;

export const XCODE_PROJECT_PATH = 'ios/Paralela.xcodeproj/project.pbxproj';

const FILE_PATTERNS = [
  XCODE_PROJECT_PATH,
  'ios/*.xcconfig',
  'ios/Paralela/**',
  'android/app/build.gradle',
  'android/app/src/**',
  'src/assets/fonts/*',
];

export function readProjectFiles(): ProjectFiles {
  return Object.fromEntries(
    globSync(FILE_PATTERNS).map(path => [path, readFileSync(path, 'utf8')]),
  );
}

export function listPaths(files: ProjectFiles, pattern: RegExp): string[] {
  return Object.keys(files).filter(path => pattern.test(path));
}
