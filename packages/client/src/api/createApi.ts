import { appContract, LONG_POLL_SECONDS, type AppApiClient } from '@bank/contract';
import { createORPCClient } from '@orpc/client';
import { StandardOpenAPILink } from '@orpc/openapi-client/standard';
import { createTanstackQueryUtils, type RouterUtils } from '@orpc/tanstack-query';
import { findProcedure, type ProcedureInfo } from './procedures';
import { sendRequest } from './sendRequest';

const REQUEST_TIMEOUT_MS = 20_000;
const DOWNLOAD_TIMEOUT_MS = 300_000;
const LONG_POLL_PROCEDURES = new Set(['changes.waitForChange', 'qrCodes.claimLogin']);

export type Api = RouterUtils<AppApiClient>;
export type CallInterceptor = (procedure: ProcedureInfo, sendCall: () => Promise<unknown>) => Promise<unknown>;

interface ApiOptions {
  apiUrl: string;
  getHeaders: () => Record<string, string>;
  interceptCall?: CallInterceptor;
}

function getTimeoutMs(path: readonly string[]): number {
  if (path[0] === 'exports') return DOWNLOAD_TIMEOUT_MS;
  return REQUEST_TIMEOUT_MS + (LONG_POLL_PROCEDURES.has(path.join('.')) ? LONG_POLL_SECONDS * 1000 : 0);
}

export function createApi({ apiUrl, getHeaders, interceptCall }: ApiOptions): Api {
  const link = new StandardOpenAPILink(
    appContract,
    { call: (request, _options, path) => sendRequest(request, getTimeoutMs(path)) },
    {
      url: apiUrl,
      headers: getHeaders,
      interceptors: [
        (options) => {
          const procedure = findProcedure(options.path);
          return procedure && interceptCall ? interceptCall(procedure, () => options.next()) : options.next();
        },
      ],
    },
  );
  return createTanstackQueryUtils(createORPCClient<AppApiClient>(link));
}
