import { CSRF_HEADER } from '@bank/contract';
import type { CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../../errors/apiError';
import { isHttps, type ServerConfig } from '../../config';

/** The __Host- prefix stops a sibling subdomain from setting the cookie. Browsers accept it over HTTPS only. */
export function getSessionCookieName(config: ServerConfig): string {
  return isHttps(config) ? '__Host-bank_session' : 'bank_session';
}

export function getCookieOptions(config: ServerConfig): CookieSerializeOptions {
  return { httpOnly: true, sameSite: 'strict', secure: isHttps(config), path: '/' };
}

function isSameOrigin(config: ServerConfig, { headers, protocol, host }: FastifyRequest): boolean {
  const { origin, 'sec-fetch-site': fetchSite } = headers;
  if (fetchSite !== undefined) return fetchSite === 'same-origin';
  // A browser sends at least one of the two headers with every request other than GET.
  return origin === undefined || origin === `${protocol}://${host}` || origin === new URL(config.publicUrl).origin;
}

/** Refuses a cookie-authenticated request that a page of another origin could have sent. */
export function assertCsrfProtection(config: ServerConfig, request: FastifyRequest): void {
  if (request.headers[CSRF_HEADER] !== '1') throw new ApiError('FORBIDDEN', `header ${CSRF_HEADER} must be "1"`);
  if (!isSameOrigin(config, request)) throw new ApiError('FORBIDDEN', 'a cross-origin request cannot use a cookie');
}
