import type { Account, Payee } from '@bank/contract';
import {
  MAX_REFERENCE_LENGTH,
  parseAmount,
  parseSepaText,
  quoteTransfer,
  type TransferInstruction,
} from '@bank/domain';
import type { Pricing } from '../pricing';
import { createPreview, EMPTY_PREVIEW, type OrderPreview } from './order';

export type TransferField = 'payee' | 'amount' | 'currency' | 'reference' | 'executionDate';
type TransferErrorCode = NonNullable<OrderPreview['errorCode']> | 'FIELD_REQUIRED';

interface TransferInput {
  orderId: string;
  payee: Payee | null;
  amountText: string;
  currency: string;
  reference: string;
  executionDate: string;
  sourceAccount: Account | null;
  pricing: Pricing;
  today: string;
  locale: string;
}

const fieldsByErrorCode: Partial<Record<TransferErrorCode, TransferField>> = {
  PAYEE_DETAILS_MISSING: 'payee',
  RATE_UNAVAILABLE: 'currency',
  DATE_IN_PAST: 'executionDate',
  DATE_TOO_FAR: 'executionDate',
};

export function previewTransfer(
  input: TransferInput,
): OrderPreview & { fieldErrorCodes: Partial<Record<TransferField, TransferErrorCode>> } {
  const { orderId, payee, executionDate, sourceAccount, pricing, today } = input;
  const amount = parseAmount(input.amountText, input.currency, input.locale);
  const reference = parseSepaText(input.reference, MAX_REFERENCE_LENGTH);
  if (!payee || !sourceAccount || !amount.ok || !reference.ok) {
    return {
      ...EMPTY_PREVIEW,
      fieldErrorCodes: {
        payee: payee ? undefined : 'FIELD_REQUIRED',
        amount: amount.ok ? undefined : amount.errorCode,
        reference: reference.ok ? undefined : reference.errorCode,
      },
    };
  }
  const instruction: TransferInstruction = {
    kind: 'transfer',
    sourceAccountId: sourceAccount.id,
    executionDate,
    payeeId: payee.id,
    amount: amount.value,
    reference: input.reference.trim(),
  };
  const context = { ...pricing, orderId, today, sourceCurrency: sourceAccount.currency };
  const preview = createPreview({ orderId, instruction }, quoteTransfer(instruction, payee, context), sourceAccount);
  const { errorCode } = preview;
  return { ...preview, fieldErrorCodes: errorCode ? { [fieldsByErrorCode[errorCode] ?? 'amount']: errorCode } : {} };
}
