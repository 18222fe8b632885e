export const scan = {
  title: 'Scan QR code',
  instruction: 'Point the camera at the code in desktop banking to sign in or approve a payment.',
  permission: {
    title: 'Camera access needed',
    message: "Allow the camera in your phone's settings, or type the code below.",
    openSettings: 'Open settings',
  },
  unavailable: {
    title: "The camera isn't available",
    message: 'Type the code below instead.',
  },
  code: 'Type the code',
  codeHint: 'The {{length}} characters below the QR code',
  login: {
    title: 'Desktop sign-in',
    question: 'Sign in on this computer?',
    warning: 'Confirm only if you opened desktop banking yourself, just now. The bank never sends you a code to scan.',
    browser: 'Browser',
    requestedAt: 'Requested',
    user: 'Signing in as',
    decline: 'Decline',
  },
  signed_in: {
    title: 'Signed in on desktop',
    message: 'You can end that session at any time under Settings, Security.',
  },
  declined: {
    title: 'Sign-in declined',
    message: 'That computer has no access to your account.',
  },
} as const;
