import { randomInt } from 'node:crypto';
import type { InvoiceRecordInput } from '@bank/contract';
import {
  addDays,
  formatMoney,
  parseAmount,
  roundToMoney,
  subtractMoney,
  toDecimal,
  toDecimalString,
} from '@bank/domain';
import { ApiError } from '@bank/server/errors/apiError';
import type { CoreDependencies } from '@bank/server/dependencies';
import { importInvoices } from '@bank/server/features/supplierFeed/importInvoices';
import { parseInput } from '@bank/server/input/parseInput';
import type { BusinessScope } from '@bank/server/scope';
import * as v from 'valibot';

const VAT_FACTOR = '1.23';
const DISCOUNT_DAYS = 10;

const optionalTextSchema = v.optional(v.pipe(v.string(), v.trim()), '');
const formSchema = v.object({
  documentType: v.picklist(['invoice', 'credit_note']),
  description: v.string(),
  gross: v.string(),
  currency: v.string(),
  discountPercent: optionalTextSchema,
  referencedNumber: optionalTextSchema,
});

/** Sends a one-line invoice or credit note through the supplier feed. Returns the confirmation text. */
export async function issueDocument(
  dependencies: CoreDependencies,
  scope: BusinessScope,
  fields: unknown,
): Promise<string> {
  const { documentType, description, currency, discountPercent, referencedNumber, ...form } = parseInput(
    formSchema,
    fields,
  );
  const gross = parseAmount(form.gross, currency, 'en');
  if (!gross.ok) throw new ApiError('BAD_REQUEST', 'Enter an amount above 0, such as 1250.00');
  const net = roundToMoney(toDecimal(gross.value).div(VAT_FACTOR), currency);
  const record: InvoiceRecordInput = {
    documentType,
    number: `${documentType === 'invoice' ? 'INV' : 'CN'}-${randomInt(10_000_000, 100_000_000)}`,
    referencedNumber: referencedNumber.toUpperCase() || null,
    issueDate: scope.today,
    currency,
    net: toDecimalString(net),
    vat: toDecimalString(subtractMoney(gross.value, net)),
    gross: toDecimalString(gross.value),
    discountTiers: discountPercent
      ? [{ percent: discountPercent.replace(',', '.'), until: addDays(scope.today, DISCOUNT_DAYS) }]
      : [],
    lines: [{ description, qty: 1, unitPrice: toDecimalString(net) }],
  };
  const [result] = await importInvoices(dependencies, scope, [{ record }]);
  if (result?.error) throw new ApiError('BAD_REQUEST', result.error);
  return `Issued ${record.number} for ${formatMoney(gross.value, 'en-GB')}`;
}
