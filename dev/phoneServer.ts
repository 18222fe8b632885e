import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { OFFLINE_ENVIRONMENT, resolveExpoCli } from '../scripts/runExpo';

const PROJECT_DIRECTORY = join(import.meta.dirname, 'mobile');
const POLL_INTERVAL_MS = 250;

export interface PhoneServer {
  /** Resolves when the first bundle is built, so that the page opens without a wait. */
  waitUntilReady(): Promise<void>;
  /** Resolves when the process ends. */
  exited: Promise<unknown>;
}

/** Starts Expo on loopback for the browser entry in dev/mobile. It ends with this process. */
export function startPhoneServer(port: number, environment: NodeJS.ProcessEnv): PhoneServer {
  const cliPath = resolveExpoCli(PROJECT_DIRECTORY);
  const child = spawn(process.execPath, [cliPath, 'start', '--localhost', '--port', String(port)], {
    cwd: PROJECT_DIRECTORY,
    env: { ...environment, ...OFFLINE_ENVIRONMENT, EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' },
    // Its progress output would push the instructions off the screen; errors go to standard error.
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  process.once('exit', () => child.kill());
  const url = `http://127.0.0.1:${port}`;

  return {
    exited: once(child, 'exit'),
    async waitUntilReady() {
      let page: Response | null;
      while (!(page = await fetch(url, { headers: { accept: 'text/html' } }).catch(() => null)))
        await delay(POLL_INTERVAL_MS);
      const bundlePath = /<script src="([^"]+)"/.exec(await page.text())?.[1];
      if (!bundlePath) throw new Error(`Expo returned HTTP ${page.status} without a bundle for ${url}`);
      // A bundling error is printed by Expo and shown in the page, and disappears when the file is fixed.
      await (await fetch(new URL(bundlePath, url))).arrayBuffer();
    },
  };
}
