import { isIsoDate } from '@bank/domain';
import { FormatError, quoteValue } from '../../../errors/formatError';
import { findElement, findElements, findTexts } from '../../../xml/findElements';
import type { XmlElement } from '../../../xml/parseXml';

const DECIMAL_PATTERN = /^[+-]?(\d{1,30}(\.\d{0,30})?|\.\d{1,30})$/;
// xs:date, xs:dateTime, and the formats 102, 203, 204 and 205 of UNTDID 2379. A zone never shifts the date.
const DATE_PATTERN = /^(\d{4})-?(\d\d)-?(\d\d)(?:T[\d:.]+|\d{4}|\d{6})?(?:Z|[+-]\d\d:?\d\d)?$/;

const MAX_TEXT_LENGTH = 20_000;

type FieldReader<Value> = (parent: XmlElement, path: string) => Value | null | undefined;

export function createElementError(element: XmlElement, path: string, expected: string, value = element.text) {
  return new FormatError(
    `${path} at line ${element.lineNumber}: expected ${expected} but received ${quoteValue(value)}`,
  );
}

/** Repeated elements with different values are ambiguous, so none of them is chosen. */
function selectSingleElement(elements: XmlElement[], path: string): XmlElement | undefined {
  const [first, ...others] = elements.filter(({ text }) => text !== '');
  const conflict = others.find(({ text }) => text !== first?.text);
  if (first && conflict) throw createElementError(conflict, path, `no value other than ${quoteValue(first.text)}`);
  return first;
}

function parseDecimal(element: XmlElement | undefined, path: string): string | null {
  if (!element) return null;
  if (!DECIMAL_PATTERN.test(element.text)) throw createElementError(element, path, 'a decimal such as 1234.56');
  return element.text.replace('+', '');
}

export function requireField<Value>(readField: FieldReader<Value>, parent: XmlElement, path: string): Value {
  const value = readField(parent, path);
  if (value === null || value === undefined) throw new FormatError(`${parent.name}/${path} is missing or empty`);
  return value;
}

export function requireElement(parent: XmlElement, path: string): XmlElement {
  return requireField(findElement, parent, path);
}

export function readSingleText(parent: XmlElement, path: string): string | null {
  return selectSingleElement(findElements(parent, path), path)?.text ?? null;
}

/** Refuses excessive free text before it is searched and split. */
export function assertTextLength(parent: XmlElement, path: string): void {
  const length = findTexts(parent, path).reduce((total, text) => total + text.length, 0);
  if (length > MAX_TEXT_LENGTH)
    throw new FormatError(`${path} has ${length} characters; the limit is ${MAX_TEXT_LENGTH}`);
}

export function readDecimal(parent: XmlElement, path: string): string | null {
  return parseDecimal(selectSingleElement(findElements(parent, path), path), path);
}

/** Returns the first date at `path`. */
export function readDate(parent: XmlElement, path: string): string | null {
  const element = findElements(parent, path).find(({ text }) => text !== '');
  if (!element) return null;
  const date = element.text.replace(DATE_PATTERN, '$1-$2-$3');
  if (!isIsoDate(date)) throw createElementError(element, path, 'a date as YYYY-MM-DD or YYYYMMDD');
  return date;
}

export function readBoolean(parent: XmlElement, path: string): boolean | null {
  const element = findElement(parent, path);
  if (!element) return null;
  if (!/^(true|false|1|0)$/i.test(element.text)) throw createElementError(element, path, 'true or false');
  return /^(true|1)$/i.test(element.text);
}

function findAmounts(parent: XmlElement, path: string, currency: string): XmlElement[] {
  return findElements(parent, path).filter(
    ({ attributes: { currencyID } }) => !currencyID || currencyID.toUpperCase() === currency,
  );
}

/** Reads BT-110, which shares its element name with the tax total in the accounting currency (BT-111). */
export function readTaxTotal(parent: XmlElement, path: string, currency: string): string | null {
  return parseDecimal(
    findAmounts(parent, path, currency).find(({ text }) => text !== ''),
    path,
  );
}

type TotalName = 'net' | 'gross' | 'prepaid' | 'rounding' | 'payable';

/** Reads the document totals, each of which must be in `currency`. */
export function readTotals(totals: XmlElement, currency: string, paths: Record<TotalName, string>) {
  function readAmount(parent: XmlElement, path: string): string | null {
    const amounts = findAmounts(parent, path, currency);
    const element = findElement(parent, path);
    if (element && amounts.length === 0) {
      throw createElementError(element, `${path}/@currencyID`, quoteValue(currency), element.attributes.currencyID);
    }
    return parseDecimal(selectSingleElement(amounts, path), path);
  }
  return {
    net: requireField(readAmount, totals, paths.net),
    gross: requireField(readAmount, totals, paths.gross),
    prepaid: readAmount(totals, paths.prepaid),
    rounding: readAmount(totals, paths.rounding),
    payable: requireField(readAmount, totals, paths.payable),
  };
}
