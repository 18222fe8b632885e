import * as v from 'valibot';
import { ApiError } from '../errors/apiError';

/** Validates input that did not arrive through the contract. The error names each invalid field. */
export function parseInput<Schema extends v.GenericSchema>(schema: Schema, input: unknown): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input, { abortPipeEarly: true });
  if (result.success) return result.output;
  const messages = result.issues.map((issue) => `${v.getDotPath(issue) ?? 'input'}: ${issue.message}`);
  throw new ApiError('BAD_REQUEST', messages.join('; '));
}
