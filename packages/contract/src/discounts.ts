import { DISCOUNT_TYPES } from '@bank/domain';
import * as v from 'valibot';
import {
  checkDateRange,
  createPageSchema,
  currencySchema,
  cursorSchema,
  dateRangeEntries,
  moneySchema,
} from './common';
import { defineProcedure, SESSION } from './procedure';

const discountSchema = v.object({
  id: v.string(),
  type: v.picklist(DISCOUNT_TYPES),
  /** Negative when it reverses an earlier record, after a return or a corrected invoice. */
  amount: moneySchema,
  earnedAt: v.string(),
  invoiceId: v.nullable(v.string()),
  /** The invoice number, or the supplier's description of a volume discount. */
  description: v.string(),
});
export type Discount = v.InferOutput<typeof discountSchema>;

/** `captured` is the sum of the three types. `missed` is early-payment discount that lapsed. */
const discountTotalsSchema = v.object({
  line: moneySchema,
  early_payment: moneySchema,
  volume: moneySchema,
  captured: moneySchema,
  missed: moneySchema,
});
export type DiscountTotals = v.InferOutput<typeof discountTotalsSchema>;

const discountReportSchema = v.object({
  currency: v.string(),
  totals: discountTotalsSchema,
  /** Months (YYYY-MM) that have a figure, oldest first. */
  months: v.array(v.object({ month: v.string(), totals: discountTotalsSchema })),
});
export type DiscountReport = v.InferOutput<typeof discountReportSchema>;

export const discountsContract = {
  listReports: defineProcedure(
    'GET',
    '/api/discount-reports',
    SESSION,
    'Get monthly discount totals, one report per currency',
  )
    .input(v.pipe(v.object(dateRangeEntries), checkDateRange()))
    .output(v.array(discountReportSchema)),
  listDiscounts: defineProcedure('GET', '/api/discounts', SESSION, 'List discount records, newest first')
    .input(
      v.pipe(
        v.object({ ...dateRangeEntries, currency: v.optional(currencySchema), cursor: cursorSchema }),
        checkDateRange(),
      ),
    )
    .output(createPageSchema(discountSchema)),
};
