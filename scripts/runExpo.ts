import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';

export const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function resolveExpoCli(projectDirectory: string): string {
  return createRequire(`${projectDirectory}/`).resolve('expo/bin/cli');
}

/** Runs an Expo command without network access. A failure rejects with the command's error output. */
export async function runExpo(projectDirectory: string, commandArguments: string[], environment = {}): Promise<void> {
  await promisify(execFile)(process.execPath, [resolveExpoCli(projectDirectory), ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    maxBuffer: Infinity,
  });
}
