const STORAGE_KEY = 'deviceIndex';
// During a reload, the previous page releases its lock slightly after this one starts.
const RELOAD_LOCK_TIMEOUT_MS = 2000;

/** Resolves to true once this page holds the lock, which it then keeps until it unloads. */
function acquireDeviceLock(deviceIndex: number, options: LockOptions): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks
      .request(`device-${deviceIndex}`, options, (lock) => {
        resolve(lock !== null);
        return lock && new Promise(() => undefined);
      })
      .catch(() => resolve(false));
  });
}

/** Makes each open tab a separate phone. A reload keeps its phone, and a new tab takes the first unused one. */
export async function claimDeviceIndex(): Promise<number> {
  const storedIndex = sessionStorage.getItem(STORAGE_KEY);
  const signal = AbortSignal.timeout(RELOAD_LOCK_TIMEOUT_MS);
  if (storedIndex !== null && (await acquireDeviceLock(Number(storedIndex), { signal }))) return Number(storedIndex);

  let deviceIndex = 0;
  while (!(await acquireDeviceLock(deviceIndex, { ifAvailable: true }))) deviceIndex += 1;
  sessionStorage.setItem(STORAGE_KEY, String(deviceIndex));
  return deviceIndex;
}
