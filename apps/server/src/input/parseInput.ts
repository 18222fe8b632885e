import * as v from 'valibot';
import { ApiError } from '../errors/apiError';

/** Validates input that the contract has not. The error names each invalid field, or with `abortEarly` the first. */
export function parseInput<Output>(
  schema: v.GenericSchema<unknown, Output>,
  input: unknown,
  { inputName = 'input', abortEarly = false } = {},
): Output {
  const result = v.safeParse(schema, input, { abortEarly, abortPipeEarly: true });
  if (result.success) return result.output;
  const messages = result.issues.map(
    (issue) => `${v.getDotPath(issue) ?? inputName}: ${issue.input === undefined ? 'is required' : issue.message}`,
  );
  throw new ApiError('BAD_REQUEST', messages.join('; '));
}
