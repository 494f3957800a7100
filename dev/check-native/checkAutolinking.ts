import {globSync} from 'tinyglobby';
import {dependencies} from '../../package.json';
import {REACT_NATIVE_CLI_PATH, runNodeScript} from './runCommand';

const PLATFORMS = ['ios', 'android'] as const;

type PlatformConfigs = Partial<
  Record<(typeof PLATFORMS)[number], object | null>
>;

/** The output of `react-native config`, which CocoaPods and Gradle read. */
interface AutolinkingConfig {
  readonly project: PlatformConfigs;
  readonly dependencies: Partial<Record<string, {platforms: PlatformConfigs}>>;
}

export function readAutolinkingConfig(): AutolinkingConfig {
  return JSON.parse(runNodeScript(REACT_NATIVE_CLI_PATH, ['config']));
}

function isNativeLibrary(packageName: string): boolean {
  const buildFiles = globSync(['*.podspec', 'android/build.gradle*'], {
    cwd: `node_modules/${packageName}`,
  });
  return packageName !== 'react-native' && buildFiles.length > 0;
}

/** Checks that the CLI finds both projects, and links each native library into both. */
export function checkAutolinking(config: AutolinkingConfig): string[] {
  const libraryNames = Object.keys(dependencies).filter(isNativeLibrary);
  return PLATFORMS.flatMap(platform => {
    if (!config.project[platform]) {
      return [`react-native config finds no ${platform} project`];
    }
    return libraryNames
      .filter(name => !config.dependencies[name]?.platforms[platform])
      .map(name => `${name} is not autolinked on ${platform}`);
  });
}
