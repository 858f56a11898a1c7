import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {StartupError} from '../../server/startup';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Resolves to what a command prints. Its warnings are shown only if it fails. */
export async function run(command: string, ...args: string[]): Promise<string> {
  const {stdout} = await promisify(execFile)(command, args, {
    env: {...process.env, NODE_ENV: 'production'},
  });
  return stdout;
}

export function expectNone(fault: string, found: readonly string[]): void {
  if (found.length > 0) {
    throw new StartupError(`${fault}: ${[...new Set(found)].join(', ')}`);
  }
}
