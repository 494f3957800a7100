// Checks the phone build as far as is possible without Xcode or the Android SDK. Paths are relative to
// the project root, where npm runs its scripts.
import {checkAndroidModules} from './checkAndroidModules';
import {checkAndroidProject} from './checkAndroidProject';
import {checkAutolinking, readAutolinkingConfig} from './checkAutolinking';
import {buildReleaseBundle, checkBundleSources} from './releaseBundle';
import {checkIosModules} from './checkIosModules';
import {checkIosResources} from './checkIosResources';
import {checkSyntax} from './checkSyntax';
import {checkVersions} from './checkVersions';
import {checkXcodeProject} from './checkXcodeProject';
import {generateSpecs} from './generateSpecs';
import {readProjectFiles} from './projectFiles';

const OUTPUT_DIRECTORY = '.cache/check-native';

const files = readProjectFiles();
const specs = generateSpecs(`${OUTPUT_DIRECTORY}/codegen`);

/** Each check returns one message for each error that it finds. */
const CHECKS: Record<string, () => string[]> = {
  'Swift, Kotlin and XML syntax': () => checkSyntax(files),
  'iOS modules match codegen': () => checkIosModules(files, specs),
  'Android modules match codegen': () => checkAndroidModules(files, specs),
  'Xcode project': () => checkXcodeProject(files),
  'iOS fonts and images': () => checkIosResources(files),
  'Android project': () => checkAndroidProject(files),
  'Version numbers': () => checkVersions(files),
  Autolinking: () => checkAutolinking(readAutolinkingConfig()),
  'iOS release bundle and Hermes bytecode': () =>
    checkBundleSources(buildReleaseBundle('ios', `${OUTPUT_DIRECTORY}/ios`)),
  'Android release bundle and Hermes bytecode': () =>
    checkBundleSources(
      buildReleaseBundle('android', `${OUTPUT_DIRECTORY}/android`),
    ),
};

for (const [name, runCheck] of Object.entries(CHECKS)) {
  const errors = runCheck();
  console.log(`${errors.length === 0 ? 'ok  ' : 'FAIL'} ${name}`);
  for (const error of errors) {
    console.log(`     ${error}`);
    process.exitCode = 1;
  }
}
