import { execFileSync } from 'node:child_process';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import * as esbuild from 'esbuild';
import serverPackage from '../apps/server/package.json';

const ROOT_DIRECTORY = join(import.meta.dirname, '..');
const SERVER_DIRECTORY = join(ROOT_DIRECTORY, 'apps/server');
export const SERVER_OUTPUT_DIRECTORY = join(SERVER_DIRECTORY, 'dist');

/** Writes main.js and admin.js. They import the server's npm dependencies, so `outputDirectory` must be in apps/server. */
export async function buildServer(outputDirectory: string): Promise<void> {
  await rm(join(outputDirectory, 'chunks'), { recursive: true, force: true });
  await esbuild.build({
    absWorkingDir: SERVER_DIRECTORY,
    entryPoints: {
      main: 'src/main.ts',
      admin: 'src/admin/main.ts',
      // The chunk that reads PDFs forks this file from its own directory.
      'chunks/pdfProcess': 'src/features/supplierFeed/documents/pdfProcess.js',
    },
    outdir: outputDirectory,
    chunkNames: 'chunks/[name]-[hash]',
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20.19',
    external: Object.keys(serverPackage.dependencies).filter((name) => !name.startsWith('@bank/')),
  });
}

/** Writes the desktop assets, with Brotli and gzip variants, to the directory that main.js serves. */
export async function buildDesktop(outputDirectory: string): Promise<void> {
  const webDirectory = join(outputDirectory, 'web');
  const viteArguments = ['build', 'apps/web', '--outDir', webDirectory, '--emptyOutDir', '--logLevel', 'warn'];
  // Vite bundles the development build of React under any other NODE_ENV, such as that of a test run.
  execFileSync(process.execPath, ['node_modules/vite/bin/vite.js', ...viteArguments], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, NODE_ENV: 'production' },
    stdio: 'inherit',
  });
  for (const fileName of await readdir(webDirectory, { recursive: true })) {
    if (!/\.(html|js|css|svg)$/.test(fileName)) continue;
    const filePath = join(webDirectory, fileName);
    const content = await readFile(filePath);
    await writeFile(`${filePath}.br`, brotliCompressSync(content));
    await writeFile(`${filePath}.gz`, gzipSync(content, { level: 9 }));
  }
}
