import { parseNonNegativeAmount, type Money } from '@bank/domain';
import { InvalidArgumentError, Option } from 'commander';

export function createBusinessOption(): Option {
  return new Option('--business <id or name>', 'the business, as list-businesses shows it');
}

export function parseAmountOption(optionName: string, text: string, currency: string): Money {
  const result = parseNonNegativeAmount(text, currency.trim().toUpperCase(), 'en');
  if (result.ok) return result.value;
  throw new InvalidArgumentError(
    `${optionName} "${text}" is not an amount in ${currency}, such as 5000 or 1234.56: ${result.errorCode}`,
  );
}

export function parseInteger(text: string): number {
  if (!/^\d{1,9}$/.test(text.trim())) throw new InvalidArgumentError('Expected a non-negative integer.');
  return Number(text);
}
