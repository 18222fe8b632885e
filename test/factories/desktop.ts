import { CSRF_HEADER } from '@bank/contract';
import { createApiClient } from '../../dev/apiClient';

const FIREFOX_USER_AGENT = 'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:140.0) Gecko/20100101 Firefox/140.0';

/** An API client that keeps cookies and sends the headers of desktop banking. `setCookies` holds the raw headers. */
export function createBrowser(server) {
  const setCookies = new Map();

  function getHeaders() {
    return {
      cookie: [...setCookies.values()].map((header) => header.split(';')[0]).join('; '),
      'user-agent': FIREFOX_USER_AGENT,
      [CSRF_HEADER]: '1',
    };
  }

  async function fetchWithCookies(request, options) {
    const response = await fetch(request, options);
    for (const header of response.headers.getSetCookie()) setCookies.set(header.split('=')[0], header);
    return response;
  }

  const api = createApiClient(server.url, { headers: getHeaders, fetch: fetchWithCookies });
  return { api, setCookies, getHeaders };
}

/** Signs a new browser in as the user of `phone`, by QR code. */
export async function signInOnDesktop(server, phone) {
  const browser = createBrowser(server);
  const { qrCodeId, payload } = await browser.api.qrCodes.createLoginCode();
  await phone.api.qrCodes.scanCode({ code: payload });
  await phone.api.qrCodes.confirmLogin({ code: payload, deviceId: phone.deviceId });
  await browser.api.qrCodes.claimLogin({ qrCodeId });
  return { ...browser, user: phone.user };
}
