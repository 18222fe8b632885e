import path from 'node:path';
import { build } from 'vite';
import { runExpo } from '../../../scripts/runExpo';
import { DESKTOP_BUILD_DIRECTORY, PHONE_BUILD_DIRECTORY, ROOT_DIRECTORY } from './paths';

const builders = {
  // Without EXPO_PUBLIC_API_URL, the phone calls its own origin, which the fixtures proxy to the test server.
  phone: () =>
    runExpo(path.join(ROOT_DIRECTORY, 'dev/mobile'), ['export', '-p', 'web', '--output-dir', PHONE_BUILD_DIRECTORY], {
      EXPO_PUBLIC_API_URL: undefined,
    }),
  desktop: () =>
    build({
      root: path.join(ROOT_DIRECTORY, 'apps/web'),
      logLevel: 'error',
      build: { outDir: DESKTOP_BUILD_DIRECTORY, emptyOutDir: true },
    }),
};

/** ACCEPTANCE_BUILD ("phone", "desktop" or "none") limits the build; the other apps keep their previous build. */
export default async function buildApps() {
  const selection = process.env.ACCEPTANCE_BUILD;
  const selectedBuilders = Object.entries(builders).filter(([name]) => !selection || selection === name);
  await Promise.all(selectedBuilders.map(([, buildApp]) => buildApp()));
}
