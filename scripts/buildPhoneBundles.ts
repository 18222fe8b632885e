import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { runExpo } from './runExpo';

const PLATFORMS = ['ios', 'android'] as const;
const MAX_BUNDLE_BYTES = 5_000_000;
const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../apps/mobile');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
// Source map paths are relative to the repository root.
const PRODUCTION_ADAPTERS_SOURCE = '/apps/mobile/src/adapters/nativeAdapters.ts';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|apps\/mobile\/test)\/|\.test\.tsx?$/;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

async function readJsonFile(filePath: string): Promise<unknown> {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

async function verifyBundle(platform: string, bundlePath: string): Promise<void> {
  const { size } = await stat(bundlePath);
  const { sources } = (await readJsonFile(`${bundlePath}.map`)) as { sources: string[] };
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (!bundlePath.endsWith('.hbc')) throw new Error(`${bundlePath} is not Hermes bytecode`);
  if (!sources.includes(PRODUCTION_ADAPTERS_SOURCE)) {
    throw new Error(`the ${platform} source map does not list ${PRODUCTION_ADAPTERS_SOURCE}`);
  }
  if (forbiddenSources.length > 0) throw new Error(`the ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  if (size > MAX_BUNDLE_BYTES)
    throw new Error(`the ${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode, ${sources.length} sources, none from dev/ or test/`,
  );
}

// The address is part of the native build, not of these bundles, so a placeholder satisfies app.config.ts.
const environment = { API_URL: process.env.API_URL ?? 'https://bank.invalid' };
const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
console.log('Exporting the iOS and Android bundles');
await runExpo(PROJECT_DIRECTORY, ['export', ...platformArguments, '--source-maps'], environment);
const { fileMetadata } = (await readJsonFile(path.join(OUTPUT_DIRECTORY, 'metadata.json'))) as ExportMetadata;
for (const platform of PLATFORMS)
  await verifyBundle(platform, path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle));
