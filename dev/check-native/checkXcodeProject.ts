import {listFileReferences} from './listFileReferences';
import {XCODE_PROJECT_PATH, listPaths, type ProjectFiles} from './projectFiles';

const BUILD_PHASE_PATTERNS = {
  PBXSourcesBuildPhase: /\.(swift|mm)$/,
  PBXResourcesBuildPhase:
    /\.(storyboard|strings|xcprivacy|ttf|xcassets\/Contents\.json)$/,
};

/** `referencePath` may be a directory, such as an asset catalogue. */
function coversPath(referencePath: string, path: string): boolean {
  return path === referencePath || path.startsWith(`${referencePath}/`);
}

/** Checks that each file reference exists, and that each source and resource is in its build phase. */
export function checkXcodeProject(files: ProjectFiles): string[] {
  // `pod install` creates ios/Pods.
  const references = listFileReferences(files[XCODE_PROJECT_PATH]).filter(
    ({path}) => !path.startsWith('ios/Pods/'),
  );
  const referenceErrors = references
    .filter(
      reference =>
        !Object.keys(files).some(path => coversPath(reference.path, path)),
    )
    .map(({path}) => `${path}: is in the Xcode project but does not exist`);
  const buildPhaseErrors = Object.entries(BUILD_PHASE_PATTERNS).flatMap(
    ([buildPhase, pattern]) => {
      const members = references.filter(
        reference => reference.buildPhase === buildPhase,
      );
      return listPaths(files, pattern)
        .filter(path => !members.some(member => coversPath(member.path, path)))
        .map(path => `${path}: is not in the Xcode project's ${buildPhase}`);
    },
  );
  return [...referenceErrors, ...buildPhaseErrors];
}
