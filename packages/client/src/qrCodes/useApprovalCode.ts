import { skipToken, useQuery } from '@tanstack/react-query';
import { useApi } from '../api';
import { useDisplayedCode, type DisplayedCode } from './useDisplayedCode';

/** Shows a code that opens a pending order or a draft on the phone. */
export function useApprovalCode(orderId: string): DisplayedCode {
  const { qrCodes } = useApi();
  const { qrCodeId, describeCode } = useDisplayedCode(orderId, () => qrCodes.createApprovalCode.call({ orderId }));
  const { data } = useQuery(qrCodes.getApprovalCodeStatus.queryOptions({ input: qrCodeId ? { qrCodeId } : skipToken }));
  return describeCode(data?.status);
}
