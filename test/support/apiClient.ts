import { createApiClient } from '../../dev/apiClient';

export { createBearerClient } from '../../dev/apiClient';

/** `getHeaders` is called for every request. */
export function createTestApiClient(url, getHeaders = () => ({})) {
  return createApiClient(url, { headers: getHeaders });
}
