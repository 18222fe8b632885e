import { contract } from '@bank/contract';
import { createORPCClient } from '@orpc/client';
import type { ContractRouterClient } from '@orpc/contract';
import { OpenAPILink } from '@orpc/openapi-client/fetch';

/** `getHeaders` is called for every request. A failed call rejects with `{ code, status, message, data }`. */
export function createTestApiClient(url, getHeaders = () => ({})): ContractRouterClient<typeof contract> {
  return createORPCClient(new OpenAPILink(contract, { url, headers: getHeaders }));
}

export function createBearerClient(url, token) {
  return createTestApiClient(url, () => ({ authorization: `Bearer ${token}` }));
}
