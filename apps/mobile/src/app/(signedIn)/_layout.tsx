export { SignedInLayout as default } from '../../features/session/SignedInLayout';

// A screen opened by a deep link has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };
