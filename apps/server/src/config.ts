import { DEFAULT_FEE_SCHEDULE, type FeeSchedule } from '@bank/domain';

export interface ServerConfig {
  databaseUrl: string;
  databasePoolSize: number;
  workerConcurrency: number;
  host: string;
  port: number;
  /** Origin of desktop banking. Cookies are Secure when it is HTTPS. */
  publicUrl: string;
  /** Prefix of the links in SMS texts; a phone route such as "approvals/<id>" is appended. */
  appLinkPrefix: string;
  /** Other origins that may call the API with a bearer token. */
  corsOrigins: string[];
  /** Addresses or CIDR ranges of the reverse proxies whose X-Forwarded-For header is trusted. */
  trustedProxies: string[];
  /** Per client address and process. */
  maxRequestsPerMinute: number;
  logLevel: string;
  feeSchedule: FeeSchedule;
  /** ECB file that a daily job imports. */
  ratesUrl: string | null;
  /** Built desktop assets to serve. */
  webDirectory: string | null;
}

export const DEFAULT_CONFIG: Omit<ServerConfig, 'databaseUrl' | 'publicUrl'> = {
  databasePoolSize: 10,
  workerConcurrency: 8,
  host: '127.0.0.1',
  port: 3000,
  appLinkPrefix: 'corporatebank://',
  corsOrigins: [],
  trustedProxies: [],
  maxRequestsPerMinute: 6000,
  logLevel: 'info',
  feeSchedule: DEFAULT_FEE_SCHEDULE,
  ratesUrl: null,
  webDirectory: null,
};

/** A payment that has no result this long after dispatch needs the operator. */
export const STUCK_PAYMENT_MINUTES = 60;

export function isHttps({ publicUrl }: ServerConfig): boolean {
  return /^https:/i.test(publicUrl);
}
