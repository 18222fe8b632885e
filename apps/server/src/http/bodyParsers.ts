import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from '../apiError';

const MAX_JSON_DEPTH = 16;

function exceedsDepth(value: unknown, remainingDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return remainingDepth === 0 || Object.values(value).some((member) => exceedsDepth(member, remainingDepth - 1));
}

export function assertBodyShape(body: unknown): void {
  if (body !== undefined && (typeof body !== 'object' || Array.isArray(body)))
    throw new ApiError('BAD_REQUEST', 'request body is not a JSON object');
  if (exceedsDepth(body, MAX_JSON_DEPTH))
    throw new ApiError('BAD_REQUEST', `request body is nested deeper than ${MAX_JSON_DEPTH} levels`);
}

/** Parses multipart bodies into `{ files }`. JSON uses the parser of Fastify. */
export function registerBodyParsers(fastify: FastifyInstance): void {
  fastify.removeContentTypeParser('text/plain');
  fastify.addContentTypeParser(
    'multipart/form-data',
    { parseAs: 'buffer' },
    async (request: FastifyRequest, body: Buffer) => {
      const response = new Response(body, { headers: { 'content-type': request.headers['content-type'] ?? '' } });
      const form = await response.formData().catch(() => {
        throw new ApiError('BAD_REQUEST', 'request body is not valid multipart/form-data');
      });
      return { files: form.has('files') ? form.getAll('files') : undefined };
    },
  );
}
