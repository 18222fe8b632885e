import { DEFAULT_FEE_SCHEDULE, type FeeSchedule } from '@bank/domain';
import * as v from 'valibot';
import type { BankConfig } from '../adapters/bank/bankPaymentProcessor';
import type { PayeeVerificationConfig } from '../adapters/httpPayeeVerifier';
import type { TwilioConfig } from '../adapters/twilioSmsSender';
import { DEFAULT_CONFIG, type ServerConfig } from '../config';
import { settingSchemas } from './settingSchemas';

export interface ProductionConfig {
  server: ServerConfig;
  bank: BankConfig;
  twilio: TwilioConfig;
  payeeVerification: PayeeVerificationConfig | null;
  metrics: { host: string; port: number } | null;
}

type SettingName = keyof typeof settingSchemas;
type Setting<Name extends SettingName> = v.InferOutput<(typeof settingSchemas)[Name]>;
type Settings<Required extends SettingName> = { [Name in SettingName]?: Setting<Name> } & {
  [Name in Required]: Setting<Name>;
};

/** Throws one error that names every missing or invalid setting. It quotes no value, because values can be secrets. */
function readSettings<Required extends SettingName>(
  environment: NodeJS.ProcessEnv,
  requiredNames: readonly Required[],
): Settings<Required> {
  const settings: Record<string, unknown> = {};
  const problems: string[] = [];
  for (const [name, schema] of Object.entries(settingSchemas)) {
    const text = environment[name]?.trim() ?? '';
    if (text === '' && !requiredNames.some((requiredName) => requiredName === name)) continue;
    const result = v.safeParse(schema, text);
    if (result.success) settings[name] = result.output;
    else problems.push(`${name} is ${text === '' ? 'missing' : 'invalid'}: expected ${v.getDescription(schema)}`);
  }
  if (problems.length > 0) throw new Error(['invalid configuration', ...problems].join('\n  '));
  return settings as Settings<Required>;
}

export function readDatabaseUrl({ DATABASE_URL }: NodeJS.ProcessEnv): string {
  return readSettings({ DATABASE_URL }, ['DATABASE_URL']).DATABASE_URL;
}

function toFeeSchedule(settings: Settings<never>): FeeSchedule {
  const { fixedMinorUnits, conversionPercent } = DEFAULT_FEE_SCHEDULE;
  return {
    fixedMinorUnits: {
      invoice: settings.FEE_INVOICE_EUR ?? fixedMinorUnits.invoice,
      eu: settings.FEE_EU_EUR ?? fixedMinorUnits.eu,
      international: settings.FEE_INTERNATIONAL_EUR ?? fixedMinorUnits.international,
    },
    conversionPercent: settings.FEE_CONVERSION_PERCENT ?? conversionPercent,
  };
}

export function readProductionConfig(environment: NodeJS.ProcessEnv, webDirectory: string | null): ProductionConfig {
  const settings = readSettings(environment, [
    'DATABASE_URL',
    'PUBLIC_URL',
    'BANK_API_URL',
    'BANK_API_KEY',
    'BANK_CALLBACK_SECRET',
    'BANK_BIC',
    'TWILIO_ACCOUNT_SID',
    'TWILIO_AUTH_TOKEN',
    'TWILIO_FROM',
  ]);
  return {
    server: {
      databaseUrl: settings.DATABASE_URL,
      databasePoolSize: settings.DATABASE_POOL_SIZE ?? DEFAULT_CONFIG.databasePoolSize,
      workerConcurrency: settings.WORKER_CONCURRENCY ?? DEFAULT_CONFIG.workerConcurrency,
      host: settings.HOST ?? DEFAULT_CONFIG.host,
      port: settings.PORT ?? DEFAULT_CONFIG.port,
      publicUrl: settings.PUBLIC_URL,
      appLinkPrefix: settings.APP_LINK_PREFIX ?? DEFAULT_CONFIG.appLinkPrefix,
      corsOrigins: settings.CORS_ORIGINS ?? DEFAULT_CONFIG.corsOrigins,
      trustedProxies: settings.TRUSTED_PROXIES ?? DEFAULT_CONFIG.trustedProxies,
      maxRequestsPerMinute: settings.MAX_REQUESTS_PER_MINUTE ?? DEFAULT_CONFIG.maxRequestsPerMinute,
      logLevel: settings.LOG_LEVEL ?? DEFAULT_CONFIG.logLevel,
      feeSchedule: toFeeSchedule(settings),
      ratesUrl: settings.RATES_URL ?? DEFAULT_CONFIG.ratesUrl,
      webDirectory,
    },
    bank: {
      url: settings.BANK_API_URL,
      apiKey: settings.BANK_API_KEY,
      callbackSecret: settings.BANK_CALLBACK_SECRET,
      bic: settings.BANK_BIC,
      timeoutMs: settings.BANK_TIMEOUT_MS ?? 10_000,
    },
    twilio: {
      url: settings.TWILIO_BASE_URL ?? 'https://api.twilio.com',
      accountSid: settings.TWILIO_ACCOUNT_SID,
      authToken: settings.TWILIO_AUTH_TOKEN,
      from: settings.TWILIO_FROM,
      timeoutMs: 5000,
    },
    payeeVerification: settings.PAYEE_VERIFICATION_URL
      ? {
          url: settings.PAYEE_VERIFICATION_URL,
          apiKey: settings.PAYEE_VERIFICATION_API_KEY ?? null,
          bic: settings.BANK_BIC,
          timeoutMs: 5000,
        }
      : null,
    metrics:
      settings.METRICS_PORT === undefined
        ? null
        : { host: settings.METRICS_HOST ?? DEFAULT_CONFIG.host, port: settings.METRICS_PORT },
  };
}
