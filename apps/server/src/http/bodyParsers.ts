import { pipeline } from 'node:stream/promises';
import { MAX_DOCUMENTS_PER_REQUEST } from '@bank/contract';
import Busboy from '@fastify/busboy';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from '../errors/apiError';
import { describeError } from '../errors/describeError';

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

/** Reads the multipart fields named "files". Parsing stops one part past the limit, which the contract then refuses. */
async function readMultipartFiles(contentType: string, body: Buffer): Promise<File[]> {
  const parts: { fileName: string; chunks: Buffer<ArrayBuffer>[] }[] = [];
  const parser = new Busboy({
    headers: { 'content-type': contentType },
    limits: { files: MAX_DOCUMENTS_PER_REQUEST + 1, fields: 0 },
  });
  parser.on('file', (fieldName, stream, fileName) => {
    const chunks: Buffer<ArrayBuffer>[] = [];
    stream.on('data', (chunk: Buffer<ArrayBuffer>) => chunks.push(chunk)).on('error', (error) => parser.destroy(error));
    if (fieldName === 'files') parts.push({ fileName, chunks });
    else parser.destroy(new Error(`file field is named "${fieldName}", expected "files"`));
  });
  await pipeline([body], parser);
  return parts.map(({ fileName, chunks }) => new File(chunks, fileName));
}

/** Parses multipart bodies into `{ files }`. JSON uses the parser of Fastify. */
export function registerBodyParsers(fastify: FastifyInstance): void {
  fastify.removeContentTypeParser('text/plain');
  fastify.addContentTypeParser(
    'multipart/form-data',
    { parseAs: 'buffer' },
    async (request: FastifyRequest, body: Buffer) => {
      const files = await readMultipartFiles(request.headers['content-type'] ?? '', body).catch((error: unknown) => {
        throw new ApiError('BAD_REQUEST', `request body is not valid multipart/form-data: ${describeError(error)}`);
      });
      return { files: files.length > 0 ? files : undefined };
    },
  );
}
