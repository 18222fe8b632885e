import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { LANGUAGES } from '@bank/contract';
import { expect, test } from '@playwright/test';
import { build } from 'vite';
import { ROOT_DIRECTORY } from '../support/paths';

test('the scripts and styles of sign-in and Home take at most 200 kB gzipped in each language', async () => {
  const { output } = await build({
    root: path.join(ROOT_DIRECTORY, 'apps/web'),
    logLevel: 'error',
    build: { write: false },
  });
  const findFile = (fileName) => output.find((file) => file.fileName === fileName);
  const findChunk = (suffix) => output.find(({ moduleIds }) => moduleIds?.some((id) => id.endsWith(suffix)));

  function listRequiredFiles(chunk) {
    const styleSheets = [...chunk.viteMetadata.importedCss].map(findFile);
    return [chunk, ...styleSheets, ...chunk.imports.map(findFile).flatMap(listRequiredFiles)];
  }

  for (const language of LANGUAGES) {
    const chunks = ['src/main.tsx', 'home/HomePage.tsx', `locales/${language}/common.ts`].map(findChunk);
    const files = new Set([findFile('index.html'), ...chunks.flatMap(listRequiredFiles)]);
    const byteCount = [...files].reduce((sum, { code, source }) => sum + gzipSync(code ?? source).length, 0);
    test.info().annotations.push({ type: `first load (${language})`, description: `${byteCount} bytes` });
    expect(byteCount).toBeLessThanOrEqual(200_000);
  }
});
