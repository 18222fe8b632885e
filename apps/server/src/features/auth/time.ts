export const SECONDS_PER_DAY = 24 * 60 * 60;

export function addSeconds(time: Date, seconds: number): Date {
  return new Date(time.getTime() + seconds * 1000);
}

export function hasElapsed(seconds: number, startTime: Date, now: Date): boolean {
  return now.getTime() - startTime.getTime() >= seconds * 1000;
}

/** Rounds up to at least 1, as a Retry-After value needs. */
export function countSecondsUntil(time: Date, now: Date): number {
  return Math.max(1, Math.ceil((time.getTime() - now.getTime()) / 1000));
}
