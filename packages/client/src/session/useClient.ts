import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Client } from './createClientCore';
import type { SessionState } from './sessionStore';

export const ClientContext = createContext<Client | null>(null);

export function useClient(): Client {
  const client = use(ClientContext);
  if (!client) throw new Error('useClient requires a ClientProvider ancestor');
  return client;
}

export function useSessionState<Value>(selectValue: (state: SessionState) => Value): Value {
  return useStore(useClient().store, selectValue);
}
