import { baseApi, sessionApi } from '../../http/api';
import { findSession } from './authorizeRequest';
import { changePassword } from './changePassword';
import { getCookieOptions, getSessionCookieName } from './cookies';
import { revokeDevice } from './devices';
import { linkDevice } from './linkDevice';
import { completePasswordSetup, startPasswordSetup } from './passwordSetup';
import { getProfile } from './profile';
import { getClientAddress } from './rateLimits';
import { refreshTokens } from './refreshTokens';
import { getSecurityOverview } from './securityOverview';
import { recordActivity, revokeSession } from './sessions';
import { createNonce, signInWithDeviceKey } from './signInWithDeviceKey';
import { signInWithPassword } from './signInWithPassword';
import { resendSmsCode } from './smsChallenges';
import { addSeconds } from './time';

export const authRoutes = {
  signIn: baseApi.auth.signIn.handler(({ input, context: { dependencies, request } }) =>
    signInWithPassword(dependencies, input, getClientAddress(request)),
  ),
  resendSmsCode: baseApi.auth.resendSmsCode.handler(({ input, context: { dependencies } }) =>
    resendSmsCode(dependencies, input.challengeId),
  ),
  linkDevice: baseApi.auth.linkDevice.handler(({ input, context: { dependencies, request } }) =>
    linkDevice(dependencies, input, getClientAddress(request)),
  ),
  createNonce: baseApi.auth.createNonce.handler(async ({ input, context: { dependencies } }) => ({
    nonce: await createNonce(dependencies, input.deviceId),
  })),
  signInWithDeviceKey: baseApi.auth.signInWithDeviceKey.handler(({ input, context: { dependencies, request } }) =>
    signInWithDeviceKey(dependencies, input, getClientAddress(request)),
  ),
  refreshTokens: baseApi.auth.refreshTokens.handler(({ input, context: { dependencies } }) =>
    refreshTokens(dependencies, input),
  ),
  startPasswordSetup: baseApi.auth.startPasswordSetup.handler(({ input, context: { dependencies, request } }) =>
    startPasswordSetup(dependencies, input, getClientAddress(request)),
  ),
  completePasswordSetup: baseApi.auth.completePasswordSetup.handler(({ input, context: { dependencies, request } }) =>
    completePasswordSetup(dependencies, input, getClientAddress(request)),
  ),
  getProfile: sessionApi.auth.getProfile.handler(({ context: { dependencies, session } }) =>
    getProfile(dependencies.database, session),
  ),
  findDesktopSession: baseApi.auth.findDesktopSession.handler(async ({ context: { dependencies, request } }) => {
    const session = await findSession(dependencies, request);
    return { profile: session && !session.device ? await getProfile(dependencies.database, session) : null };
  }),
  recordActivity: sessionApi.auth.recordActivity.handler(async ({ input, context: { dependencies, session } }) => {
    await recordActivity(dependencies.database, session, addSeconds(session.now, -input.idleSeconds));
    return {};
  }),
  signOut: sessionApi.auth.signOut.handler(async ({ context: { dependencies, session, reply } }) => {
    const { sessionId, user, device } = session;
    await revokeSession(dependencies.database, session, { userId: user.id, sessionId }, 'sign_out');
    if (!device) reply.clearCookie(getSessionCookieName(dependencies.config), getCookieOptions(dependencies.config));
    return {};
  }),
  changePassword: sessionApi.auth.changePassword.handler(
    async ({ input, context: { dependencies, session, request } }) => {
      await changePassword(dependencies, session, input, getClientAddress(request));
      return {};
    },
  ),
  getSecurityOverview: sessionApi.auth.getSecurityOverview.handler(({ context: { dependencies, session } }) =>
    getSecurityOverview(dependencies.database, session),
  ),
  revokeDevice: sessionApi.auth.revokeDevice.handler(async ({ input, context: { dependencies, session } }) => {
    await revokeDevice(dependencies.database, session, session.user.id, input.deviceId);
    return {};
  }),
  revokeSession: sessionApi.auth.revokeSession.handler(async ({ input, context: { dependencies, session } }) => {
    await revokeSession(dependencies.database, session, { userId: session.user.id, ...input }, 'user_request');
    return {};
  }),
};
