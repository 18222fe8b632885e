import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { colorSchemes } from '@bank/client/design';
import { idSchema, replyEntries } from '@bank/contract';
import type { Server } from '@bank/server/createServer';
import { listBusinesses, loadScope } from '@bank/server/features/businesses/businesses';
import { listBusinessQueries } from '@bank/server/features/invoiceQueries/listQueries';
import { closeQuery, replyToQuery } from '@bank/server/features/invoiceQueries/updateQuery';
import { ApiError } from '@bank/server/errors/apiError';
import { parseInput } from '@bank/server/input/parseInput';
import type { BusinessScope } from '@bank/server/scope';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import type { SmsMessage } from '../fakeSmsSender';
import type { Html } from './html';
import { issueDocument } from './issueDocument';
import { renderInbox } from './renderInbox';
import { renderPage } from './renderPage';
import { renderQueries, renderSupplier } from './renderSupplier';

const require = createRequire(import.meta.url);
const assets = [
  ['/dev/console.css', 'text/css', require.resolve('./public/console.css')],
  ['/dev/console.js', 'text/javascript', require.resolve('./public/console.js')],
  ['/dev/inter.woff2', 'font/woff2', require.resolve('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2')],
] as const;

const businessSchema = v.object({ businessId: idSchema });

function sendHtml(reply: FastifyReply, { markup }: Html): FastifyReply {
  return reply.type('text/html; charset=utf-8').header('cache-control', 'no-store').send(markup);
}

function buildColorRule(colors: Record<string, string>): string {
  return `:root { ${Object.entries(colors)
    .map(([name, color]) => `--${name}: ${color};`)
    .join(' ')} }`;
}

/** The console has no sign-in, so a page of another site must not be able to use it. */
function isLocalRequest({ hostname, method, headers }: FastifyRequest): boolean {
  return (
    ['localhost', '127.0.0.1'].includes(hostname) && (method === 'GET' || headers['sec-fetch-site'] !== 'cross-site')
  );
}

function registerAssets(fastify: FastifyInstance): void {
  for (const [path, mediaType, filePath] of assets)
    fastify.get(path, async (_request, reply) => reply.type(mediaType).send(await readFile(filePath)));
  fastify.get('/dev/colors.css', (_request, reply) =>
    reply
      .type('text/css')
      .send(
        `${buildColorRule(colorSchemes.light)} @media (prefers-color-scheme: dark) { ${buildColorRule(colorSchemes.dark)} }`,
      ),
  );
  fastify.get('/favicon.ico', (_request, reply) => reply.status(204).send());
}

function registerSupplierActions(fastify: FastifyInstance, dependencies: Server['dependencies']): void {
  const { database, clock, changes } = dependencies;

  function addAction(path: string, runAction: (scope: BusinessScope, fields: unknown) => Promise<string>): void {
    fastify.post<Record<'Params' | 'Body', Record<string, unknown>>>(
      `/dev/businesses/:businessId/${path}`,
      async ({ params, body }) => {
        const scope = await loadScope(database, parseInput(businessSchema, params).businessId, clock.getNow());
        const message = await runAction(scope, { ...body, ...params });
        changes.publishChange(scope.businessId);
        return { message };
      },
    );
  }

  addAction('documents/:documentType', (scope, fields) => issueDocument(dependencies, scope, fields));
  addAction('queries/:queryId/answer', async (scope, fields) => {
    await replyToQuery(database, scope, {
      ...parseInput(v.object(replyEntries), fields),
      userId: null,
      author: 'Accounts team',
    });
    return 'Answer sent';
  });
  addAction('queries/:queryId/close', async (scope, fields) => {
    await closeQuery(database, scope, { ...parseInput(v.object({ queryId: idSchema }), fields), userId: null });
    return 'Query closed';
  });
}

/** Serves the dev console at the root of the API server. */
export async function registerConsole(
  server: Pick<Server, 'fastify' | 'dependencies'>,
  smsMessages: readonly SmsMessage[],
): Promise<void> {
  const { config, database } = server.dependencies;
  await server.fastify.register((fastify, _options, done) => {
    fastify.addHook('onRequest', (request, _reply, next) => {
      next(
        isLocalRequest(request) ? undefined : new ApiError('FORBIDDEN', 'the dev console answers only to localhost'),
      );
    });
    registerAssets(fastify);
    registerSupplierActions(fastify, server.dependencies);
    fastify.get<{ Querystring: { businessId?: string } }>('/', async ({ query }, reply) => {
      const businesses = await listBusinesses(database);
      const businessId = (businesses.find(({ id }) => id === query.businessId) ?? businesses[0])?.id ?? '';
      const { items: queries } = await listBusinessQueries(database, businessId, {});
      const inbox = renderInbox(smsMessages, config.appLinkPrefix);
      return sendHtml(reply, renderPage(config, inbox, renderSupplier({ businesses, businessId, queries })));
    });
    fastify.get('/dev/inbox', (_request, reply) => sendHtml(reply, renderInbox(smsMessages, config.appLinkPrefix)));
    fastify.get('/dev/businesses/:businessId/queries', async ({ params }, reply) => {
      const { businessId } = parseInput(businessSchema, params);
      return sendHtml(reply, renderQueries(businessId, (await listBusinessQueries(database, businessId, {})).items));
    });
    done();
  });
}
