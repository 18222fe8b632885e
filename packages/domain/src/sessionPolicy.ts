export const IDLE_TIMEOUT_SECONDS = 5 * 60;
export const MAX_FAILED_SIGN_INS = 5;
export const LOCKOUT_SECONDS = 15 * 60;
export const SMS_CODE_LENGTH = 6;
export const SMS_CODE_LIFETIME_SECONDS = 5 * 60;
export const SMS_RETRY_SECONDS = 60;
export const MIN_PASSWORD_LENGTH = 12;
export const MAX_PASSWORD_LENGTH = 256;
