import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import type { z } from 'zod';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const OUTPUT_DIRECTORY = 'build/native-check';

/** Returns the standard output. Throws, with the standard error, on a non-zero exit code. */
export function runCommand(command: string, args: string[]): string {
  return execFileSync(command, args, { encoding: 'utf8', stdio: 'pipe' });
}

export function runReactNativeScript(scriptPath: string, args: string[]): string {
  return runCommand(process.execPath, [`node_modules/react-native/${scriptPath}`, ...args]);
}

/** Omits ignored files, such as pods and build output. */
export function listNativeFiles(...extensions: string[]): string[] {
  const gitArgs = ['ls-files', '--cached', '--others', '--exclude-standard', ...PLATFORMS];
  return runCommand('git', gitArgs)
    .split('\n')
    .filter(filePath => extensions.some(extension => filePath.endsWith(extension)));
}

export function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

export function readJson<Value>(filePath: string, schema: z.ZodType<Value>): Value {
  return schema.parse(JSON.parse(readText(filePath)));
}
