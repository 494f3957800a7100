// Returns altered copies of the project files, for tests that show each check failing.
import type {ProjectFiles} from './projectFiles';

export function replaceText(
  files: ProjectFiles,
  path: string,
  pattern: string | RegExp,
  replacement: string,
): ProjectFiles {
  return {...files, [path]: files[path].replace(pattern, replacement)};
}

export function removeFile(
  files: ProjectFiles,
  removedPath: string,
): ProjectFiles {
  return Object.fromEntries(
    Object.entries(files).filter(([path]) => path !== removedPath),
  );
}
