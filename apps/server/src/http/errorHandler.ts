import { ERROR_STATUSES, type ApiErrorCode } from '@bank/contract';
import { ORPCError, ValidationError } from '@orpc/server';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../errors/apiError';

const MAX_REPORTED_ISSUES = 10;
const MAX_ISSUE_LENGTH = 200;

const codesByFastifyStatus: Record<number, ApiErrorCode> = {
  403: 'FORBIDDEN',
  404: 'NOT_FOUND',
  413: 'PAYLOAD_TOO_LARGE',
  415: 'UNSUPPORTED_MEDIA_TYPE',
  429: 'TOO_MANY_REQUESTS',
};

function describeValidationError({ issues }: ValidationError): ApiError {
  const entries = issues.slice(0, MAX_REPORTED_ISSUES).map(({ path = [], message }) => {
    const fieldPath = path.map((segment) => String(typeof segment === 'object' ? segment.key : segment)).join('.');
    return [fieldPath || 'input', message.slice(0, MAX_ISSUE_LENGTH)] as const;
  });
  return new ApiError('BAD_REQUEST', entries.map((entry) => entry.join(': ')).join('; '), {
    fieldErrors: Object.fromEntries(entries),
  });
}

function toApiError(error: Partial<FastifyError>): ApiError | null {
  if (error instanceof ApiError) return error;
  if (error instanceof ORPCError && error.code === 'BAD_REQUEST' && error.cause instanceof ValidationError) {
    return describeValidationError(error.cause);
  }
  const { statusCode = 500, message = '' } = error;
  return statusCode < 500 ? new ApiError(codesByFastifyStatus[statusCode] ?? 'BAD_REQUEST', message) : null;
}

/** Sends every failure in the error format of oRPC. The details of an unexpected error go to the log only. */
export function handleError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const expectedError = toApiError(error);
  if (!expectedError) request.log.error({ err: error }, 'request failed');
  const { code, message, data } =
    expectedError ?? new ApiError('INTERNAL_SERVER_ERROR', `request ${request.id} failed`);
  const status = ERROR_STATUSES[code];
  if (data?.retryAfterSeconds !== undefined) reply.header('retry-after', data.retryAfterSeconds);
  reply.removeHeader('content-disposition');
  reply.status(status).type('application/json').send({ defined: false, code, status, message, data });
}
