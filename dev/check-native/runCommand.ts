import {execFileSync} from 'node:child_process';

export const REACT_NATIVE_CLI_PATH = 'node_modules/react-native/cli.js';

/** Returns stdout. A non-zero exit status throws an error whose message includes stderr. */
export function runCommand(executable: string, args: string[]): string {
  return execFileSync(executable, args, {encoding: 'utf8', stdio: 'pipe'});
}

export function runNodeScript(scriptPath: string, args: string[]): string {
  return runCommand(process.execPath, [scriptPath, ...args]);
}
