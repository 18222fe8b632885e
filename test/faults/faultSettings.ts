/** FAULT_SCALE shrinks the run; CI uses 0.03. FAULT_SEED selects the generated operations. */
export const FAULT_SEED = Number(process.env.FAULT_SEED ?? 1);

export function scaleCount(fullCount) {
  return Math.ceil(fullCount * Number(process.env.FAULT_SCALE ?? 1));
}

export const FAULT_TEST_TIMEOUT_MS = 2 * 60 * 60_000;
