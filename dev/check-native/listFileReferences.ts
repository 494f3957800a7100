import {parse} from '@bacons/xcode/json';
import {posix} from 'node:path';

/** The fields that are read from a project.pbxproj object. They refer to other objects by id. */
interface XcodeObject {
  readonly isa: string;
  readonly path?: string;
  readonly sourceTree?: string;
  readonly mainGroup?: string;
  readonly children?: string[];
  readonly files?: string[];
  readonly fileRef?: string;
}

export interface FileReference {
  /** From the project root. */
  readonly path: string;
  /** The `isa` of the build phase that includes the file, if any. */
  readonly buildPhase: string | undefined;
}

/** Lists the files in the project's group tree, without the build products. */
export function listFileReferences(pbxproj: string): FileReference[] {
  const objects: Record<string, XcodeObject> = parse(pbxproj).objects ?? {};

  function getObject(id: string): XcodeObject {
    if (!objects[id]) {
      throw new Error(`project.pbxproj has no object with id ${id}`);
    }
    return objects[id];
  }

  function findBuildPhase(id: string): string | undefined {
    return Object.values(objects).find(({files}) =>
      files?.some(buildFileId => getObject(buildFileId).fileRef === id),
    )?.isa;
  }

  // A localised file takes the build phase of its variant group.
  function listDescendants(id: string, parent: FileReference): FileReference[] {
    const {path = '', sourceTree, children} = getObject(id);
    if (sourceTree !== '<group>') {
      return [];
    }
    const reference = {
      path: posix.join(parent.path, path),
      buildPhase: findBuildPhase(id) ?? parent.buildPhase,
    };
    return children
      ? children.flatMap(childId => listDescendants(childId, reference))
      : [reference];
  }

  return Object.values(objects).flatMap(({mainGroup}) =>
    mainGroup
      ? listDescendants(mainGroup, {path: 'ios', buildPhase: undefined})
      : [],
  );
}
