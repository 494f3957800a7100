import {codegenConfig} from '../../package.json';
import {compareSignatures} from './compareSignatures';
import type {GeneratedSpec} from './generateSpecs';
import {listObjcSignatures, listSwiftSignatures} from './iosSignatures';
import type {ProjectFiles} from './projectFiles';

const OBJC_CLASS_NAMES: Record<string, string> =
  codegenConfig.ios.modulesProvider;

function findPath(files: ProjectFiles, fileName: string): string | undefined {
  return Object.keys(files).find(path => path.endsWith(`/${fileName}`));
}

/** Checks each spec's Objective-C++ module, and the Swift class that it forwards to, against the generated protocol. */
export function checkIosModules(
  files: ProjectFiles,
  specs: readonly GeneratedSpec[],
): string[] {
  return specs.flatMap(({moduleName, objcProtocol}) => {
    const modulePath = findPath(files, `${OBJC_CLASS_NAMES[moduleName]}.mm`);
    if (!modulePath) {
      return [
        `codegenConfig.ios.modulesProvider.${moduleName} does not name a .mm file`,
      ];
    }
    const swiftClassName = files[modulePath].match(/\[(\w+)\.shared /)?.[1];
    const swiftPath = findPath(files, `${swiftClassName}.swift`);
    if (!swiftPath) {
      return [`${modulePath}: does not forward to a Swift class`];
    }
    const expected = listObjcSignatures(objcProtocol);
    return [
      ...compareSignatures(
        modulePath,
        expected,
        listObjcSignatures(files[modulePath]),
      ),
      ...compareSignatures(
        swiftPath,
        expected,
        listSwiftSignatures(files[swiftPath]),
      ),
    ];
  });
}
