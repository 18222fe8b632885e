import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { ApiError } from '../errors/apiError';
import type { Database } from '../database/schema';

export function registerHealthRoutes(fastify: FastifyInstance, database: Database): void {
  fastify.get('/health/live', () => ({ status: 'ok' }));
  fastify.get('/health/ready', async () => {
    await sql`select 1`.execute(database).catch(() => {
      throw new ApiError('SERVICE_UNAVAILABLE', 'database is unreachable');
    });
    return { status: 'ok' };
  });
}
