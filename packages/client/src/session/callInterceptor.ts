import { ClientError, getErrorCode, type CallInterceptor } from '../api';
import type { SessionServices } from './sessionServices';
import type { SessionEndReason, SessionStore } from './sessionStore';

const endReasonsByErrorCode: Partial<Record<ReturnType<typeof getErrorCode>, SessionEndReason>> = {
  UNAUTHORIZED: 'expired',
  ACCESS_TOKEN_EXPIRED: 'expired',
  SESSION_EXPIRED: 'expired',
  SESSION_REVOKED: 'revoked',
};

interface InterceptorOptions {
  store: SessionStore;
  getServices: () => SessionServices | null;
  sendAuthorizedCall?: (sendCall: () => Promise<unknown>) => Promise<unknown>;
  endSession: (reason: SessionEndReason) => Promise<void>;
}

export function createCallInterceptor(options: InterceptorOptions): CallInterceptor {
  const { store, getServices, sendAuthorizedCall, endSession } = options;
  return async ({ name, policy }, sendCall) => {
    const { hasNetwork, epoch } = store.getState();
    if (!hasNetwork) throw new ClientError('OFFLINE', `${name} was not sent because the device has no network`);
    if (policy.access === 'public') return sendCall();
    try {
      const output = await (sendAuthorizedCall ? sendAuthorizedCall(sendCall) : sendCall());
      if (policy.publishesChange && name !== 'auth.signOut') getServices()?.invalidator.invalidateQueriesNow();
      return output;
    } catch (error) {
      const code = getErrorCode(error);
      const endReason = endReasonsByErrorCode[code];
      if (endReason && epoch === store.getState().epoch) await endSession(endReason);
      if (code === 'NO_RESPONSE' && name !== 'changes.waitForChange') getServices()?.changePoller.probeServer();
      throw error;
    }
  };
}
