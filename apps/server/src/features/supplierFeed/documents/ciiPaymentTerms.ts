import { toCalendarDate, toIsoDate } from '@bank/domain';
import { FormatError } from '../../../errors/formatError';
import { findElement, findElements, findTexts } from '../../../xml/findElements';
import type { XmlElement } from '../../../xml/parseXml';
import { assertTextLength, createElementError, readDate, readDecimal } from './fields';
import type { DiscountTerm, InvoiceDocument } from './invoiceDocument';
import { parseSkontoEntries } from './skontoEntries';

const DISCOUNT_PATH = 'ApplicableTradePaymentDiscountTerms';
const MAX_DISCOUNT_TERMS = 50;

export function readCiiDate(parent: XmlElement, path: string): string | null {
  return readDate(parent, `${path}/DateTimeString`) ?? readDate(parent, `${path}/DateTime`);
}

function readPeriod(period: XmlElement, startDate: string): Pick<DiscountTerm, 'days' | 'untilDate'> {
  if (!/^\+?\d{1,4}(\.0*)?$/.test(period.text))
    throw createElementError(period, period.name, 'an integer from 0 to 9999');
  const unitCount = Number(period.text);
  const { unitCode = 'DAY' } = period.attributes;
  switch (unitCode) {
    // "DAYS" is not a UN/ECE code, but users of the Mustang library write it.
    case 'DAYS':
    case 'DAY':
      return { days: unitCount, untilDate: null };
    case 'WEE':
      return { days: unitCount * 7, untilDate: null };
    case 'MON':
      return { days: null, untilDate: toIsoDate(toCalendarDate(startDate).plus({ months: unitCount })) };
    default:
      throw createElementError(period, `${period.name}/@unitCode`, 'DAY, WEE or MON', unitCode);
  }
}

function readDiscountTerm(discount: XmlElement, termDueDate: string | null, issueDate: string): DiscountTerm {
  const basisDate = readCiiDate(discount, 'BasisDateTime');
  const period = findElement(discount, 'BasisPeriodMeasure');
  return {
    // The period comes first, because a due date beside it may be that of the net amount.
    ...(period?.text
      ? readPeriod(period, basisDate ?? issueDate)
      : { days: null, untilDate: termDueDate ?? basisDate }),
    basisDate,
    percent: readDecimal(discount, 'CalculationPercent'),
    baseAmount: readDecimal(discount, 'BasisAmount'),
    discountAmount: readDecimal(discount, 'ActualDiscountAmount'),
  };
}

export function readCiiPaymentTerms(
  settlement: XmlElement,
  issueDate: string,
): Pick<InvoiceDocument, 'dueDate' | 'paymentTermsTexts' | 'discountTerms'> {
  assertTextLength(settlement, 'SpecifiedTradePaymentTerms/Description');
  const terms = findElements(settlement, 'SpecifiedTradePaymentTerms').map((term) => ({
    dueDate: readCiiDate(term, 'DueDateDateTime'),
    texts: findTexts(term, 'Description'),
    discounts: findElements(term, DISCOUNT_PATH),
  }));
  const discountCount = terms.reduce((total, { discounts }) => total + discounts.length, 0);
  if (discountCount > MAX_DISCOUNT_TERMS) {
    throw new FormatError(`${DISCOUNT_PATH} occurs ${discountCount} times; the limit is ${MAX_DISCOUNT_TERMS}`);
  }
  const datedTerms = terms.filter(({ dueDate }) => dueDate !== null);
  const netTerm = datedTerms.find(({ discounts }) => discounts.length === 0) ?? datedTerms[0];
  return {
    dueDate: netTerm?.dueDate ?? null,
    paymentTermsTexts: terms.flatMap(({ texts }) => texts),
    discountTerms: terms.flatMap(({ dueDate, texts, discounts }) => [
      ...texts.flatMap(parseSkontoEntries),
      ...discounts.map((discount) => readDiscountTerm(discount, dueDate, issueDate)),
    ]),
  };
}
