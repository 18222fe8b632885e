import { join, resolve, sep } from 'node:path';
import staticFiles from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from '../errors/apiError';

const NON_PAGE_PATH = /^\/(api|auth|bank|supplier|health|metrics|assets)(\/|$)|\.[^/]*$/;

function isPageRequest({ method, url }: FastifyRequest): boolean {
  return (method === 'GET' || method === 'HEAD') && !NON_PAGE_PATH.test(url.split('?', 1)[0] ?? '');
}

/** Serves the files in `webDirectory`, its index.html for a page URL, and a JSON 404 for everything else. */
export async function registerDesktopAssets(fastify: FastifyInstance, webDirectory: string | null): Promise<void> {
  if (webDirectory !== null) {
    const root = resolve(webDirectory);
    const hashedAssetPrefix = join(root, 'assets', sep);
    await fastify.register(staticFiles, {
      root,
      wildcard: false,
      preCompressed: true,
      cacheControl: false,
      setHeaders(reply, filePath) {
        const isHashed = filePath.startsWith(hashedAssetPrefix);
        reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    });
  }
  fastify.setNotFoundHandler((request, reply) => {
    if (webDirectory !== null && isPageRequest(request)) return reply.sendFile('index.html');
    throw new ApiError('NOT_FOUND', `no ${request.method} route matches the path; /openapi.json lists the routes`);
  });
}
