import type { TextInputProps } from 'react-native';

const verbatimProps = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } satisfies TextInputProps;

/** Lets password managers fill and save each kind of field. */
export const credentialInputProps = {
  username: { ...verbatimProps, autoComplete: 'username' },
  currentPassword: { ...verbatimProps, autoComplete: 'current-password', secureTextEntry: true },
  newPassword: { ...verbatimProps, autoComplete: 'new-password', secureTextEntry: true },
} satisfies Record<string, TextInputProps>;
