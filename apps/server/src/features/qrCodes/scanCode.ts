import type { ScanResult } from '@bank/contract';
import type { CoreDependencies } from '../../dependencies';
import type { Session } from '../../scope';
import { assertDeviceNotRooted } from '../auth/permissions';
import { decideApprovalScan } from './approvalCodes';
import { decideLoginScan } from './loginCodes';
import { transitionQrCode } from './transitionQrCode';

/** Uses a code once and returns what the phone shows next. A scan alone signs nobody in and approves nothing. */
export function scanCode(dependencies: CoreDependencies, session: Session, codeText: string): Promise<ScanResult> {
  return transitionQrCode(dependencies, session, codeText, 'pending', (record, transaction) => {
    // A rooted phone cannot take the next step, so it must not use up the code.
    assertDeviceNotRooted(session);
    return record.orderId === null
      ? decideLoginScan(session, record)
      : decideApprovalScan(transaction, session, record.orderId);
  });
}
