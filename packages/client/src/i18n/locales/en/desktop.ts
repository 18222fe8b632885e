export const desktop = {
  navigation: {
    label: 'Main menu',
    skip: 'Skip to content',
  },
  signIn: {
    documentTitle: 'Sign in',
    title: 'Sign in with your phone',
    steps: {
      open: 'Open the Corporate Bank app on your phone.',
      scan: 'Tap “{{scan}}”. Already signed in? Tap the QR symbol on Home.',
      confirm: 'Point the camera at this code, then tap “{{confirm}}”.',
    },
    firstTime: 'First time here? Sign in to the app with your username and password first. That links your phone.',
    endReasons: {
      signed_out: 'You have signed out.',
      expired: 'We signed you out after {{minutes}} minutes without activity. Sign in to carry on where you left off.',
      revoked: 'This session was ended on another device or by the bank.',
    },
  },
  qr: {
    imageLabel: 'QR code',
    typeCode: 'Or type this code in the app',
    validFor: 'Valid for {{time}}',
    titles: {
      scanned: 'Code scanned',
      approved: 'Confirmed',
      rejected: 'Declined on the phone',
      expired: 'Code expired',
      error: 'No code available',
    },
    hints: {
      scanned: 'Continue on the phone. This page updates by itself.',
      approved: 'One moment…',
      rejected: 'Refresh to try again with a new code.',
      expired: 'Refresh to get a new one.',
    },
  },
  signing: {
    next: 'Nothing is sent until you confirm on your phone.',
    title: 'Confirm on your phone',
    instruction: 'Scan this code from Home in the app. Until you confirm, the payment stays a draft.',
    blocked: 'Saved as a draft, but not ready to send',
  },
  approvals: {
    intro: 'Open a payment to see its QR code. An approver scans it, then approves or rejects on the phone.',
    title: 'Scan to approve or reject',
    ownInstruction: 'Scan this code from Home in the app.',
    otherInstruction: 'Show this code to an approver. They can also find the payment under Approvals in their app.',
    showCode: 'Show approval code',
    next: 'Next approval',
  },
  phoneOnly: {
    cancel: 'To cancel the payment, open it under Payments in the phone app.',
    credit: 'To apply it, open this invoice in the phone app.',
    payees: 'For your security, payees are added, changed and deleted in the phone app. Changes appear here at once.',
    firstPayee: 'Add a payee in the phone app, and it appears here at once. Supplier invoices need no payee.',
    addPayee: 'Add new payees in the phone app.',
    security: 'Change your password, unlink phones and end other sessions in the phone app, under Settings, Security.',
  },
  columns: {
    date: 'Date',
    counterparty: 'From or to',
    recipient: 'Recipient',
    source: 'Invoice or description',
    reason: 'Why',
    discount: 'Discount',
    statusAndDiscount: 'Status and discount',
  },
  table: {
    selection: 'Selection',
    selectAll: 'Select all',
  },
  shortcuts: {
    move: {
      key: '↑ ↓',
      action: 'Move',
    },
    select: {
      key: 'Space',
      action: 'Select',
    },
    range: {
      key: 'Shift',
      action: 'Select a range',
    },
    open: {
      key: 'Enter',
      action: 'Details',
    },
  },
  date: {
    incomplete: 'Enter a complete date',
    tooEarly: 'Choose {{date}} or later',
    tooLate: 'Choose {{date}} or earlier',
  },
  states: {
    refreshFailed: "This couldn't be updated",
    reloadHint: 'Check your connection, then reload the page.',
    reload: 'Reload',
  },
  settings: {
    widgetsHint: 'What Home shows, here and on your phone.',
    profile: 'Your access',
    signedInAs: 'Signed in as',
    roles: 'Roles',
    approvalLimit: 'Limit without approval',
  },
  downloadPdf: 'Download PDF',
  payPart: 'Pay part',
  payInFull: 'Pay in full',
} as const;
