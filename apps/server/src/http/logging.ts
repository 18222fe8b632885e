import { maskIban } from '@bank/domain';
import { LogController, type FastifyBaseLogger, type FastifyReply, type FastifyRequest } from 'fastify';
import pg from 'pg';
import { destination, pino, stdTimeFunctions, type DestinationStream } from 'pino';

const MAX_CAUSE_DEPTH = 4;
const IBAN_PATTERN = /[A-Z]{2}\d{2}(?: ?[A-Z0-9]){11,30}/g;
const PHONE_PATTERN = /\+\d{6,13}(\d{2})/g;

/** Copies an allowlist of fields, because `detail`, `where` and validation issues contain row and request values. */
function serializeError(error: unknown, depth = 0): Record<string, unknown> {
  if (!(error instanceof Error)) return { type: typeof error };
  const isDatabaseError = error instanceof pg.DatabaseError;
  // The messages of SQLSTATE class 22 quote the offending value.
  const quotesValue = isDatabaseError && error.code?.startsWith('22');
  return {
    type: error.name,
    message: quotesValue ? error.message.replace(/".*"/s, '"[redacted]"') : error.message,
    code: 'code' in error ? error.code : undefined,
    constraint: isDatabaseError ? error.constraint : undefined,
    stack: error.stack?.replace(error.message, '').match(/(?<=^ {4})at .*/gm),
    cause: error.cause && depth < MAX_CAUSE_DEPTH ? serializeError(error.cause, depth + 1) : undefined,
  };
}

function redactLine(line: string): string {
  return line.replace(IBAN_PATTERN, (iban) => maskIban(iban.replaceAll(' ', ''))).replace(PHONE_PATTERN, '+••••$1');
}

/** Writes JSON Lines, by default to standard output. pino flushes the buffer when the process exits. */
export function createLogger(level: string, stream?: DestinationStream): FastifyBaseLogger {
  return pino(
    {
      level,
      timestamp: stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: {
        err: (error: unknown) => serializeError(error),
        req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
      },
      hooks: { streamWrite: redactLine },
    },
    stream ?? destination({ sync: false, minLength: 8192, periodicFlush: 100 }),
  );
}

/** Logs one line per request, with the route pattern instead of the URL. Successful reads have the level "debug". */
export class RequestLogController extends LogController {
  override incomingRequest(): void {
    // requestCompleted logs the request.
  }

  override serverListening(): void {
    // The entry point reports the address once the worker runs too.
  }

  override requestCompleted(error: Error | null | undefined, request: FastifyRequest, reply: FastifyReply): void {
    const { method } = request;
    const { statusCode } = reply;
    const level = !error && statusCode < 400 && ['GET', 'HEAD', 'OPTIONS'].includes(method) ? 'debug' : 'info';
    if (level === 'debug' && request.log.level !== 'debug') return;
    const durationMs = Math.round(reply.elapsedTime);
    request.log[level](
      { method, route: request.routeOptions.url, statusCode, durationMs, address: request.ip, err: error ?? undefined },
      'request completed',
    );
  }
}
