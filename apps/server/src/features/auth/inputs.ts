import type { authContract } from '@bank/contract';
import type { InferSchemaOutput } from '@orpc/contract';

type AuthContract = typeof authContract;

/** The validated input of an auth procedure. */
export type AuthInput<Name extends keyof AuthContract> = InferSchemaOutput<
  NonNullable<AuthContract[Name]['~orpc']['inputSchema']>
>;
