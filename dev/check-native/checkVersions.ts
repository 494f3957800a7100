import {version as expectedVersion} from '../../package.json';
import {XCODE_PROJECT_PATH, type ProjectFiles} from './projectFiles';

const VERSION_PATTERNS = {
  [XCODE_PROJECT_PATH]: /MARKETING_VERSION = (.+);/g,
  'android/app/build.gradle': /versionName "(.+)"/g,
};

export function checkVersions(files: ProjectFiles): string[] {
  return Object.entries(VERSION_PATTERNS).flatMap(([path, pattern]) =>
    [...files[path].matchAll(pattern)]
      .filter(([, version]) => version !== expectedVersion)
      .map(
        ([, version]) =>
          `${path}: version ${version} differs from ${expectedVersion} in package.json`,
      ),
  );
}
