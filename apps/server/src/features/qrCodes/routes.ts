import { baseApi, sessionApi } from '../../http/api';
import { createLongPollSignal } from '../../http/longPoll';
import { assertCsrfProtection, getCookieOptions, getSessionCookieName } from '../auth/cookies';
import { getClientAddress } from '../auth/rateLimits';
import { createApprovalCode, getApprovalCodeStatus } from './approvalCodes';
import { claimLogin } from './claimLogin';
import { confirmLogin, createLoginCode, declineLogin, MAX_LOGIN_DURATION_SECONDS } from './loginCodes';
import { scanCode } from './scanCode';

const BROWSER_COOKIE_NAME = 'bank_qr_login';

export const qrCodeRoutes = {
  createLoginCode: baseApi.qrCodes.createLoginCode.handler(async ({ context: { dependencies, request, reply } }) => {
    const client = { address: getClientAddress(request), userAgent: request.headers['user-agent'] };
    const { qrCode, browserSecret } = await createLoginCode(dependencies, client);
    reply.setCookie(BROWSER_COOKIE_NAME, browserSecret, {
      ...getCookieOptions(dependencies.config),
      // The path gives each code its own cookie, so several tabs can show one.
      path: `/auth/qr-logins/${qrCode.qrCodeId}`,
      maxAge: MAX_LOGIN_DURATION_SECONDS,
    });
    return qrCode;
  }),
  claimLogin: baseApi.qrCodes.claimLogin.handler(async ({ input, context: { dependencies, request, reply } }) => {
    const { config } = dependencies;
    assertCsrfProtection(config, request);
    const claim = { ...input, browserSecret: request.cookies[BROWSER_COOKIE_NAME] };
    const { sessionToken, ...result } = await claimLogin(dependencies, claim, createLongPollSignal(reply));
    if (sessionToken) reply.setCookie(getSessionCookieName(config), sessionToken, getCookieOptions(config));
    return result;
  }),
  confirmLogin: sessionApi.qrCodes.confirmLogin.handler(async ({ input, context: { dependencies, session } }) => {
    await confirmLogin(dependencies, session, input);
    return {};
  }),
  declineLogin: sessionApi.qrCodes.declineLogin.handler(async ({ input, context: { dependencies, session } }) => {
    await declineLogin(dependencies, session, input.code);
    return {};
  }),
  createApprovalCode: sessionApi.qrCodes.createApprovalCode.handler(({ input, context: { dependencies, session } }) =>
    createApprovalCode(dependencies.database, session, input.orderId),
  ),
  getApprovalCodeStatus: sessionApi.qrCodes.getApprovalCodeStatus.handler(
    async ({ input, context: { dependencies, session } }) => ({
      status: await getApprovalCodeStatus(dependencies.database, session, input.qrCodeId),
    }),
  ),
  scanCode: sessionApi.qrCodes.scanCode.handler(({ input, context: { dependencies, session } }) =>
    scanCode(dependencies, session, input.code),
  ),
};
