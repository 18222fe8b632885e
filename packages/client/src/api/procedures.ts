import { appContract, type AccessPolicy } from '@bank/contract';
import { getContractRouter, isContractProcedure } from '@orpc/contract';
import type { QueryKey } from '@tanstack/react-query';

export interface ProcedureInfo {
  /** Such as "invoices.getInvoice". */
  name: string;
  isRead: boolean;
  policy: AccessPolicy;
}

export function findProcedure(path: readonly string[]): ProcedureInfo | null {
  const procedure = getContractRouter(appContract, path);
  if (!isContractProcedure(procedure)) return null;
  const definition = procedure['~orpc'];
  return { name: path.join('.'), isRead: definition.route.method === 'GET', policy: definition.meta as AccessPolicy };
}

/** oRPC starts each query key with the path of its procedure. */
export function findQueryProcedure([path]: QueryKey): ProcedureInfo | null {
  return Array.isArray(path) ? findProcedure(path as string[]) : null;
}
