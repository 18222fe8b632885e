export { createApi, type Api, type CallInterceptor } from './createApi';
export { createQueryClient } from './createQueryClient';
export {
  ClientError,
  getErrorCode,
  getErrorData,
  isAccessRefusal,
  isServerRefusal,
  type ClientErrorCode,
} from './errors';
export { findQueryProcedure } from './procedures';
export type { DownloadedFile } from './sendRequest';
export { ApiContext, useApi } from './useApi';
