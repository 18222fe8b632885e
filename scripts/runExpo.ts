import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';

const EXPO_CLI_MODULE = 'expo/bin/cli';

/** Runs an Expo command without network access. A failure rejects with the command's error output. */
export async function runExpo(projectDirectory: string, commandArguments: string[], environment = {}): Promise<void> {
  const cliPath = createRequire(`${projectDirectory}/`).resolve(EXPO_CLI_MODULE);
  await promisify(execFile)(process.execPath, [cliPath, ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    maxBuffer: Infinity,
  });
}
