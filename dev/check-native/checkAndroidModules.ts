import {listJavaSignatures, listKotlinSignatures} from './androidSignatures';
import {compareSignatures} from './compareSignatures';
import type {GeneratedSpec} from './generateSpecs';
import {listPaths, type ProjectFiles} from './projectFiles';

const PACKAGE_PATH =
  'android/app/src/main/java/app/paralela/board/ParalelaPackage.kt';

/** Checks that each spec has a registered Kotlin subclass with the generated signatures. */
export function checkAndroidModules(
  files: ProjectFiles,
  specs: readonly GeneratedSpec[],
): string[] {
  return specs.flatMap(({moduleName, javaClass}) => {
    const modulePath = listPaths(files, /\.kt$/).find(path =>
      files[path].includes(`: ${moduleName}Spec(`),
    );
    if (!modulePath) {
      return [`no Kotlin class extends ${moduleName}Spec`];
    }
    if (!files[PACKAGE_PATH].includes(`${moduleName}Spec.NAME`)) {
      return [`${PACKAGE_PATH}: does not register ${moduleName}`];
    }
    return compareSignatures(
      modulePath,
      listJavaSignatures(javaClass),
      listKotlinSignatures(files[modulePath]),
    );
  });
}
