import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import { isHttps, type ServerConfig } from '../config';

const SELF = ["'self'"];
const NONE = ["'none'"];

export function registerSecurityHeaders(fastify: FastifyInstance, config: ServerConfig): void {
  // @fastify/helmet would rebuild this middleware on every request.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: SELF,
        objectSrc: NONE,
        frameSrc: NONE,
        baseUri: NONE,
        formAction: SELF,
        frameAncestors: NONE,
      },
    },
    strictTransportSecurity: isHttps(config),
    xFrameOptions: { action: 'deny' },
    // No supported browser needs these, and every API response would carry them.
    originAgentCluster: false,
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xPoweredBy: false,
    xXssProtection: false,
  });
  fastify.addHook('onRequest', (request, reply, done) => {
    setHeaders(request.raw, reply.raw, () => done());
  });
}
