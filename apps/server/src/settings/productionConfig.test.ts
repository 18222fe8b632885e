import { expect, test } from 'vitest';
import { DEFAULT_CONFIG } from '../config';
import { readDatabaseUrl, readProductionConfig } from './productionConfig';

const requiredSettings = {
  DATABASE_URL: 'postgres://bank:password@database.example/bank',
  PUBLIC_URL: 'https://bank.example/',
  BANK_API_URL: 'https://gateway.example/v1/',
  BANK_API_KEY: 'key',
  BANK_CALLBACK_SECRET: 's'.repeat(32),
  BANK_BIC: 'coba de ff',
  TWILIO_ACCOUNT_SID: `AC${'0'.repeat(32)}`,
  TWILIO_AUTH_TOKEN: 'token',
  TWILIO_FROM: '+49 30 123456',
};

function readConfig(settings) {
  return readProductionConfig({ ...requiredSettings, ...settings }, null);
}

test('the required settings alone give the defaults, without metrics or payee verification', () => {
  expect(readConfig({ PORT: '' })).toMatchObject({
    server: { ...DEFAULT_CONFIG, publicUrl: 'https://bank.example' },
    bank: { url: 'https://gateway.example/v1', bic: 'COBADEFF' },
    twilio: { url: 'https://api.twilio.com', from: '+4930123456' },
    payeeVerification: null,
    metrics: null,
  });
});

test('lists, numbers and fees are read as an operator writes them', () => {
  const { server } = readConfig({
    PORT: ' 8080\r',
    TRUSTED_PROXIES: '10.0.0.0/8, ::1',
    FEE_EU_EUR: '0,15',
    FEE_INTERNATIONAL_EUR: '0',
    FEE_CONVERSION_PERCENT: '0,5 %',
  });
  expect(server).toMatchObject({
    port: 8080,
    trustedProxies: ['10.0.0.0/8', '::1'],
    feeSchedule: { fixedMinorUnits: { invoice: 0, eu: 15, international: 0 }, conversionPercent: '0.5' },
  });
});

test('one error names every missing and invalid setting, and no value', () => {
  const readInvalidConfig = () => readProductionConfig({ BANK_CALLBACK_SECRET: 'hunter2', PORT: '70000' }, null);
  for (const name of [...Object.keys(requiredSettings), 'PORT']) expect(readInvalidConfig).toThrow(`\n  ${name} is `);
  expect(readInvalidConfig).not.toThrow('hunter2');
});

test.each([
  ['BANK_API_URL', 'http://gateway.example'],
  ['BANK_API_URL', 'http://127.0.0.1.example'],
  ['TWILIO_BASE_URL', 'https://user:password@twilio.example'],
  ['PUBLIC_URL', 'https://bank.example/banking'],
  ['PUBLIC_URL', 'bank.example'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['CORS_ORIGINS', '*'],
  ['FEE_EU_EUR', '-1'],
])('%s=%s is refused', (name, value) => {
  expect(() => readConfig({ [name]: value })).toThrow(`${name} is invalid`);
});

test('the operator CLI needs only DATABASE_URL', () => {
  expect(readDatabaseUrl({ ...requiredSettings, PORT: 'invalid' })).toBe(requiredSettings.DATABASE_URL);
  expect(() => readDatabaseUrl({})).toThrow('DATABASE_URL is missing');
});
