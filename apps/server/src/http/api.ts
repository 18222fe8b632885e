import { contract } from '@bank/contract';
import { implement } from '@orpc/server';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Dependencies } from '../dependencies';
import type { BusinessScope, Session } from '../scope';

/** The caller, as authenticated under the access policy of the procedure. */
export type Principal =
  { kind: 'anonymous' | 'bank' } | { kind: 'user'; scope: Session } | { kind: 'supplier'; scope: BusinessScope };

export interface RequestContext {
  dependencies: Dependencies;
  principal: Principal;
  request: FastifyRequest;
  reply: FastifyReply;
}

/** Implements procedures whose access is "public" or "bank". */
export const baseApi = implement(contract).$context<RequestContext>();

/** Implements procedures whose access is "session" or "phone"; adds `context.session`. */
export const sessionApi = baseApi.use(({ context: { principal }, path, next }) => {
  if (principal.kind !== 'user') throw new Error(`procedure ${path.join('.')} has no session access policy`);
  return next({ context: { session: principal.scope } });
});

/** Implements procedures whose access is "supplier"; adds `context.scope`. */
export const supplierApi = baseApi.use(({ context: { principal }, path, next }) => {
  if (principal.kind !== 'supplier') throw new Error(`procedure ${path.join('.')} has no supplier access policy`);
  return next({ context: { scope: principal.scope } });
});
