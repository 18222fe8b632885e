import type { CoreDependencies } from '../../dependencies';
import type { Task } from '../../jobs/jobs';
import { addSeconds, SECONDS_PER_DAY } from './time';

/** Ended sessions remain this long, so that a phone that was offline still learns of its revocation. */
const RETENTION_SECONDS = 30 * SECONDS_PER_DAY;

async function deleteExpiredCredentials({ database, clock }: CoreDependencies): Promise<void> {
  const now = clock.getNow();
  const retentionStart = addSeconds(now, -RETENTION_SECONDS);
  for (const table of ['signInNonces', 'passwordSetupCodes', 'rateLimitCounters'] as const)
    await database.deleteFrom(table).where('expiresAt', '<', now).execute();
  // A QR code remains for a day, so that a late scan reads "expired" instead of "unknown".
  for (const table of ['smsChallenges', 'qrCodes'] as const)
    await database.deleteFrom(table).where('createdAt', '<', addSeconds(now, -SECONDS_PER_DAY)).execute();
  await database.deleteFrom('signInAttempts').where('lastAttemptAt', '<', retentionStart).execute();
  await database.deleteFrom('sessions').where('createdAt', '<', retentionStart).execute();
}

export const authTasks: Task[] = [
  { name: 'delete_expired_credentials', schedule: '17 * * * *', runTask: deleteExpiredCredentials },
];
