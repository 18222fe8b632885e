import { useApprovalCode } from '@bank/client/qrCodes';
import { Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { QrCodePanel } from './QrCodePanel';

/** The `approve:` code of a draft or a pending order, under an instruction for the person who scans it. */
export function ApprovalCode({ orderId, title, instruction }: { orderId: string; title: string; instruction: string }) {
  const qrCode = useApprovalCode(orderId);
  return (
    <>
      <Stack gap={4}>
        <Text as="h2" variant="heading">
          {title}
        </Text>
        <Text as="p" tone="neutral">
          {instruction}
        </Text>
      </Stack>
      <QrCodePanel qrCode={qrCode} />
    </>
  );
}
