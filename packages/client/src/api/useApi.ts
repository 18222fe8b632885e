import { createContext, use } from 'react';
import type { Api } from './createApi';

// The value is a function because `api` is a Proxy, which React's development tools would otherwise traverse.
export const ApiContext = createContext<{ getApi: () => Api } | null>(null);

export function useApi(): Api {
  const context = use(ApiContext);
  if (!context) throw new Error('useApi requires a ClientProvider ancestor');
  return context.getApi();
}
