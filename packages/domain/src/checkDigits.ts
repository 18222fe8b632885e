/** Returns the ISO 7064 MOD 97-10 check digits ("02" to "98") that IBANs and creditor references use. */
export function calculateCheckDigits(prefix: string, body: string): string {
  const digits = `${body}${prefix}00`.replace(/[A-Z]/g, (letter) => String(parseInt(letter, 36)));
  return String(98n - (BigInt(digits) % 97n)).padStart(2, '0');
}
