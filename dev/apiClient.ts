import { contract, type RecordResult } from '@bank/contract';
import { createORPCClient } from '@orpc/client';
import type { ContractRouterClient } from '@orpc/contract';
import { OpenAPILink } from '@orpc/openapi-client/fetch';

export type ApiClient = ContractRouterClient<typeof contract>;

export function createApiClient(url: string, bearerToken?: string): ApiClient {
  const headers = bearerToken === undefined ? {} : { authorization: `Bearer ${bearerToken}` };
  return createORPCClient(new OpenAPILink(contract, { url, headers }));
}

export function assertBatchAccepted({ results }: { results: RecordResult[] }): void {
  const rejectedResult = results.find(({ status }) => status === 'rejected');
  if (rejectedResult) throw new Error(rejectedResult.error);
}
