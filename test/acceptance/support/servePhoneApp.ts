import { preview } from 'vite';
import { PHONE_BUILD_DIRECTORY } from './paths';

/** Serves the web build of the phone app on a free loopback port, and proxies its API requests to `apiUrl`. */
export async function servePhoneApp(apiUrl) {
  const staticServer = await preview({
    configFile: false,
    logLevel: 'silent',
    build: { outDir: PHONE_BUILD_DIRECTORY },
    preview: { host: '127.0.0.1', port: 0, proxy: { '^/(api|auth)/': apiUrl } },
  });
  return { url: `http://127.0.0.1:${staticServer.httpServer.address().port}`, close: () => staticServer.close() };
}
