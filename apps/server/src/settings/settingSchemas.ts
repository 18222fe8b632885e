import { isIP } from 'node:net';
import { BASE_CURRENCY, normalizeIdentifier, parseNonNegativeAmount } from '@bank/domain';
import * as v from 'valibot';
import { isSecureUrl } from '../adapters/httpClient';

// The description of a schema completes the message "<name> is invalid: expected …".

function createIntegerSchema(min: number, max: number) {
  return v.pipe(
    v.string(),
    v.digits(),
    v.transform(Number),
    v.minValue(min),
    v.maxValue(max),
    v.description(`an integer from ${min} to ${max}`),
  );
}

function createPatternSchema(pattern: RegExp, description: string) {
  return v.pipe(v.string(), v.regex(pattern), v.description(description));
}

function createListSchema(itemSchema: v.GenericSchema<string>, description: string) {
  return v.pipe(
    v.string(),
    v.transform((text) => text.split(/[\s,]+/).filter(Boolean)),
    v.array(itemSchema),
    v.description(`a comma-separated list of ${description}`),
  );
}

function isAddressRange(text: string): boolean {
  const [, address = '', prefixLength = '1'] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(text) ?? [];
  return isIP(address) !== 0 && Number(prefixLength) <= (isIP(address) === 4 ? 32 : 128);
}

const secureUrlSchema = v.pipe(
  v.string(),
  v.check(isSecureUrl),
  v.transform((text) => text.replace(/\/+$/, '')),
  v.description('an https:// URL without credentials (http:// only for loopback)'),
);

const originSchema = v.pipe(
  v.string(),
  v.check((text) => isSecureUrl(text) && new URL(text).pathname === '/'),
  v.transform((text) => new URL(text).origin),
  v.description('an https:// origin without a path (http:// only for loopback)'),
);

const feeSchema = v.pipe(
  v.string(),
  v.transform((text) => {
    const result = parseNonNegativeAmount(text, BASE_CURRENCY, 'en');
    return result.ok ? result.value.minorUnits : NaN;
  }),
  v.integer(),
  v.description('an amount in EUR, such as 5.00'),
);

const tokenSchema = createPatternSchema(/^[!-~]+$/, 'a token of printable ASCII characters without spaces');
const hostSchema = createPatternSchema(/^[\w.:-]+$/, 'an IP address or a host name');
const portSchema = createIntegerSchema(0, 65_535);

export const settingSchemas = {
  DATABASE_URL: createPatternSchema(/^postgres(ql)?:\/\/\S+$/, 'a URL such as postgres://user:password@host/database'),
  DATABASE_POOL_SIZE: createIntegerSchema(4, 1000),
  WORKER_CONCURRENCY: createIntegerSchema(0, 1000),
  PUBLIC_URL: originSchema,
  HOST: hostSchema,
  PORT: portSchema,
  APP_LINK_PREFIX: createPatternSchema(/^[a-z][a-z\d+.-]*:\/\S*\/$/, 'a URL prefix that ends with "/"'),
  CORS_ORIGINS: createListSchema(originSchema, 'https:// origins'),
  TRUSTED_PROXIES: createListSchema(v.pipe(v.string(), v.check(isAddressRange)), 'IP addresses or CIDR ranges'),
  MAX_REQUESTS_PER_MINUTE: createIntegerSchema(1, 1_000_000_000),
  LOG_LEVEL: v.pipe(
    v.string(),
    v.toLowerCase(),
    v.picklist(['debug', 'info', 'warn', 'error']),
    v.description('debug, info, warn or error'),
  ),
  METRICS_HOST: hostSchema,
  METRICS_PORT: portSchema,
  BANK_API_URL: secureUrlSchema,
  BANK_API_KEY: tokenSchema,
  BANK_CALLBACK_SECRET: createPatternSchema(/^.{32,}$/, 'a random secret of at least 32 characters'),
  BANK_BIC: v.pipe(
    v.string(),
    v.transform(normalizeIdentifier),
    v.bic(),
    v.description('the BIC of the bank that holds the accounts, with 8 or 11 characters'),
  ),
  BANK_TIMEOUT_MS: createIntegerSchema(100, 20_000),
  TWILIO_ACCOUNT_SID: createPatternSchema(/^AC[\da-fA-F]{32}$/, '"AC" and 32 hexadecimal digits'),
  TWILIO_AUTH_TOKEN: tokenSchema,
  TWILIO_FROM: v.pipe(
    v.string(),
    v.transform((text) => (text.startsWith('+') ? normalizeIdentifier(text) : text)),
    v.regex(/^(\+\d{7,15}|MG[\da-fA-F]{32}|[\w &-]{1,11})$/),
    v.description('an E.164 phone number, a Messaging Service SID or a sender name of up to 11 characters'),
  ),
  TWILIO_BASE_URL: secureUrlSchema,
  PAYEE_VERIFICATION_URL: secureUrlSchema,
  PAYEE_VERIFICATION_API_KEY: tokenSchema,
  RATES_URL: secureUrlSchema,
  FEE_INVOICE_EUR: feeSchema,
  FEE_EU_EUR: feeSchema,
  FEE_INTERNATIONAL_EUR: feeSchema,
  FEE_CONVERSION_PERCENT: v.pipe(
    v.string(),
    v.transform((text) => text.replace(',', '.').replace(/\s*%$/, '')),
    v.regex(/^\d{1,2}(\.\d{1,4})?$/),
    v.description('a percentage below 100, such as 0.40'),
  ),
};
