import type { AccessPolicy } from '@bank/contract';
import { call, type AnyProcedure } from '@orpc/server';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Dependencies } from '../dependencies';
import { authorizeRequest } from '../features/auth/authorizeRequest';
import type { Principal, RequestContext } from './api';
import { assertBodyShape } from './bodyParsers';
import { router } from './router';

const MEBIBYTE = 1024 * 1024;

const bodyLimits: Record<AccessPolicy['access'], number> = {
  public: 16 * 1024,
  session: MEBIBYTE,
  phone: MEBIBYTE,
  bank: 2 * MEBIBYTE,
  supplier: 32 * MEBIBYTE,
};

function registerProcedure(
  fastify: FastifyInstance,
  dependencies: Dependencies,
  procedure: AnyProcedure,
  path: readonly string[],
): void {
  const { method = 'POST', path: url = '' } = procedure['~orpc'].route;
  const policy = procedure['~orpc'].meta as AccessPolicy;
  const principals = new WeakMap<FastifyRequest, Principal>();

  fastify.route<Record<'Params' | 'Querystring' | 'Body', Record<string, unknown>>>({
    method,
    url: url.replace(/\{(\w+)\}/g, ':$1'),
    bodyLimit: bodyLimits[policy.access],
    // This hook runs before the body is read, so an unauthenticated caller cannot make the server parse one.
    async onRequest(request) {
      principals.set(request, await authorizeRequest(dependencies, request, policy));
    },
    async handler(request, reply) {
      assertBodyShape(request.body);
      const principal = principals.get(request) ?? { kind: 'anonymous' };
      const context: RequestContext = { dependencies, principal, request, reply };
      const input = { ...(method === 'GET' ? request.query : request.body), ...request.params };
      const output: unknown = await call(procedure, input, { context, path });
      if (policy.publishesChange && 'scope' in principal)
        dependencies.changes.publishChange(principal.scope.businessId);
      reply.header('cache-control', 'no-store');
      if (procedure['~orpc'].route.outputStructure !== 'detailed') return output;
      const { headers, body } = output as { headers: Record<string, string>; body: unknown };
      return reply.headers(headers).send(body);
    },
  });
}

/** Mounts each procedure as a Fastify route, under the access policy that the contract declares for it. */
export function registerProcedures(fastify: FastifyInstance, dependencies: Dependencies): void {
  for (const [groupName, procedures] of Object.entries<Record<string, AnyProcedure>>(router)) {
    for (const [name, procedure] of Object.entries(procedures))
      registerProcedure(fastify, dependencies, procedure, [groupName, name]);
  }
}
