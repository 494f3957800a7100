import {dirname} from 'node:path';
import {listPaths, type ProjectFiles} from './projectFiles';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const SOURCE_DIRECTORY = 'android/app/src/main/java/';
const NAMESPACE_DIRECTORY = `${SOURCE_DIRECTORY}app/paralela/board/`;

/** A resource is a file named after it, or an element of a values file. */
function hasResource(files: ProjectFiles, type: string, name: string): boolean {
  const filePattern = new RegExp(`/res/${type}(-[^/]+)?/${name}\\.`);
  return (
    listPaths(files, filePattern).length > 0 ||
    listPaths(files, /\/res\/values\//).some(path =>
      files[path].includes(`<${type} name="${name}"`),
    )
  );
}

function checkResourceReferences(files: ProjectFiles): string[] {
  return listPaths(files, /^android\/.*\.xml$/).flatMap(path =>
    [...files[path].matchAll(/@(\w+)\/(\w+)/g)]
      .filter(([, type, name]) => !hasResource(files, type, name))
      .map(([reference]) => `${path}: ${reference} does not exist`),
  );
}

function checkManifestClasses(files: ProjectFiles): string[] {
  return [...files[MANIFEST_PATH].matchAll(/android:name="\.(\w+)"/g)]
    .filter(([, name]) => !(`${NAMESPACE_DIRECTORY}${name}.kt` in files))
    .map(([, name]) => `${MANIFEST_PATH}: class ${name} does not exist`);
}

function checkPackageNames(files: ProjectFiles): string[] {
  return listPaths(files, /\.kt$/).flatMap(path => {
    const packageName = dirname(path)
      .replace(SOURCE_DIRECTORY, '')
      .replaceAll('/', '.');
    const firstLine = files[path].split(/\r?\n/)[0];
    return firstLine === `package ${packageName}`
      ? []
      : [`${path}: does not declare package ${packageName}`];
  });
}

export function checkAndroidProject(files: ProjectFiles): string[] {
  return [
    ...checkResourceReferences(files),
    ...checkManifestClasses(files),
    ...checkPackageNames(files),
  ];
}
