import { PAYMENT_FAILURE_CODES, type PaymentFailureCode } from '@bank/domain';

/** Codes of the ISO 20022 external status reason and return reason lists. */
const reasonCodesByFailure: Partial<Record<PaymentFailureCode, readonly string[]>> = {
  insufficient_funds: ['AM04'],
  invalid_account: ['AC01', 'AC03', 'AC14', 'BE06'],
  closed_account: ['AC04', 'AC07', 'MD07'],
  blocked_account: ['AC06', 'AG01'],
  invalid_bank: ['RC01', 'RC04', 'RC07', 'RC08', 'RC10', 'CNOR'],
  name_mismatch: ['BE01'],
  invalid_details: ['BE04', 'BE07', 'BE22', 'FF01', 'AG02', 'RR01', 'RR02', 'RR03'],
  amount_not_allowed: ['AM01', 'AM02', 'AM06', 'AM09', 'AM12', 'AM13', 'AM14'],
  currency_not_allowed: ['AM03', 'AM11', 'AC09', 'AC11', 'CURR'],
  invalid_date: ['DT01', 'CH03', 'CH04', 'TM01'],
  regulatory: ['RR04', 'RR05'],
};

export function toFailureCode(reasonCode: string | null | undefined): PaymentFailureCode {
  const code = reasonCode?.trim().toUpperCase() ?? '';
  return PAYMENT_FAILURE_CODES.find((failureCode) => reasonCodesByFailure[failureCode]?.includes(code)) ?? 'refused';
}
