import { useScanFlow } from '@bank/client/qrCodes';
import { Redirect } from 'expo-router';
import { CodeEntryStep } from './CodeEntryStep';
import { LoginConfirmationStep } from './LoginConfirmationStep';
import { LoginResultStep } from './LoginResultStep';

export function ScanScreen() {
  const flow = useScanFlow();
  const { step } = flow;
  switch (step.action) {
    case 'scan':
      return <CodeEntryStep flow={flow} />;
    case 'confirm_login':
      return <LoginConfirmationStep flow={flow} browser={step.browser} requestedAt={step.requestedAt} />;
    case 'signed_in':
    case 'declined':
      return <LoginResultStep result={step.action} />;
    case 'decide_order':
      return <Redirect href={`/approvals/${step.orderId}`} />;
    case 'sign_draft':
      return <Redirect href={`/pay/review?draftId=${step.orderId}`} />;
  }
}
