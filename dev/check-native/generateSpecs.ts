import {mkdirSync, readFileSync} from 'node:fs';
import {codegenConfig} from '../../package.json';
import {runNodeScript} from './runCommand';

const SCHEMA_CLI_PATH =
  'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js';
const SPECS_CLI_PATH =
  'node_modules/react-native/scripts/generate-specs-cli.js';

export interface GeneratedSpec {
  readonly moduleName: string;
  readonly javaClass: string;
  readonly objcProtocol: string;
}

function extractProtocol(header: string, moduleName: string): string {
  const startIndex = header.indexOf(`@protocol ${moduleName}Spec `);
  return header.slice(startIndex, header.indexOf('@end', startIndex));
}

/** Runs codegen for both platforms, with the two commands that React Native's Gradle plugin runs. */
export function generateSpecs(outputDirectory: string): GeneratedSpec[] {
  const {name, type, jsSrcsDir, android} = codegenConfig;
  const schemaPath = `${outputDirectory}/schema.json`;
  mkdirSync(outputDirectory, {recursive: true});
  runNodeScript(SCHEMA_CLI_PATH, [schemaPath, jsSrcsDir]);
  for (const platform of ['ios', 'android']) {
    runNodeScript(SPECS_CLI_PATH, [
      `--platform=${platform}`,
      `--schemaPath=${schemaPath}`,
      `--outputDir=${outputDirectory}/${platform}`,
      `--libraryName=${name}`,
      `--libraryType=${type}`,
      `--javaPackageName=${android.javaPackageName}`,
    ]);
  }

  const schema = JSON.parse(readFileSync(schemaPath, 'utf8'));
  const header = readFileSync(
    `${outputDirectory}/ios/${name}/${name}.h`,
    'utf8',
  );
  const javaDirectory = `${outputDirectory}/android/java/${android.javaPackageName.replaceAll('.', '/')}`;
  return Object.keys(schema.modules).map(moduleName => ({
    moduleName,
    javaClass: readFileSync(`${javaDirectory}/${moduleName}Spec.java`, 'utf8'),
    objcProtocol: extractProtocol(header, moduleName),
  }));
}
