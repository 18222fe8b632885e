import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const MACOS_PATHS = ['Chromium', 'Google Chrome'].map((name) => `/Applications/${name}.app/Contents/MacOS/${name}`);

export function findChromiumPath(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  const chromiumPath = process.env.CHROMIUM_PATH ?? [...candidates, ...MACOS_PATHS].find(existsSync);
  if (!chromiumPath) throw new Error(`none of ${CHROMIUM_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH`);
  return chromiumPath;
}
