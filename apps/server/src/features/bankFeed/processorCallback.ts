import type { FastifyInstance } from 'fastify';
import { ApiError } from '../../errors/apiError';
import type { Dependencies } from '../../dependencies';
import {
  PROCESSOR_CALLBACK_PATH,
  type PaymentProcessor,
  type ProcessorCallback,
  type ProcessorUpdate,
} from '../../ports/paymentProcessor';
import { applyProcessorUpdate } from '../payments/applyResult';

const MAX_CALLBACK_BYTES = 1024 * 1024;

function readUpdates(paymentProcessor: PaymentProcessor, callback: ProcessorCallback): ProcessorUpdate[] | null {
  try {
    return paymentProcessor.readCallback(callback);
  } catch (error) {
    throw new ApiError(
      'BAD_REQUEST',
      `callback body is malformed: ${error instanceof Error ? error.message : String(error)}`,
    );
  }
}

/** This route is outside the contract, because the processor adapter defines its format and authenticates the raw bytes. */
export async function registerProcessorCallback(fastify: FastifyInstance, dependencies: Dependencies): Promise<void> {
  await fastify.register((instance, _options, done) => {
    instance.removeAllContentTypeParsers();
    instance.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, acceptBody) => acceptBody(null, body));
    instance.post<{ Body: Buffer | undefined }>(
      PROCESSOR_CALLBACK_PATH,
      { bodyLimit: MAX_CALLBACK_BYTES },
      async (request) => {
        const updates = readUpdates(dependencies.paymentProcessor, {
          headers: request.headers,
          body: request.body ?? Buffer.alloc(0),
        });
        if (!updates) throw new ApiError('UNAUTHORIZED', 'callback signature or timestamp is invalid');
        const results = [];
        for (const update of updates) {
          const result = { paymentId: update.paymentId, outcome: await applyProcessorUpdate(dependencies, update) };
          if (result.outcome === 'contradiction' || result.outcome === 'unknown_payment')
            request.log.warn(result, 'callback was not applied');
          results.push(result);
        }
        return { results };
      },
    );
    done();
  });
}
