import { contract, type RecordResult } from '@bank/contract';
import { createORPCClient } from '@orpc/client';
import type { ContractRouterClient } from '@orpc/contract';
import { OpenAPILink, type OpenAPILinkOptions } from '@orpc/openapi-client/fetch';

export type ApiClient = ContractRouterClient<typeof contract>;

/** A failed call rejects with `{ code, status, message, data }`. */
export function createApiClient(
  url: string,
  options: Pick<OpenAPILinkOptions<object>, 'headers' | 'fetch'> = {},
): ApiClient {
  return createORPCClient(new OpenAPILink(contract, { url, ...options }));
}

export function createBearerClient(url: string, token: string): ApiClient {
  return createApiClient(url, { headers: { authorization: `Bearer ${token}` } });
}

export function assertBatchAccepted({ results }: { results: RecordResult[] }): void {
  const rejectedResult = results.find(({ status }) => status === 'rejected');
  if (rejectedResult) throw new Error(`record ${rejectedResult.index} was rejected: ${rejectedResult.error ?? ''}`);
}
