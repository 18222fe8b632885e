import { createDatabase, createPool } from '@bank/server/database/createDatabase';
import { systemClock } from '@bank/server/ports/clock';
import { startMockBank } from './mockBank';
import { startMockTwilio } from './mockTwilio';
import { createProductionBuild, createProductionSettings, startProductionServer } from './productionServer';
import { createMigratedDatabase } from './temporaryDatabase';

/** A zone in which it is now about noon, so that no signed execution date passes during the run. */
export function getNoonTimeZone() {
  const offset = new Date().getUTCHours() - 12;
  return `Etc/GMT${offset < 0 ? '' : '+'}${offset}`;
}

/** The production build with a temporary database, a mock bank that executes at once, and a mock SMS provider. */
export async function createProductionStack(buildOptions?) {
  const [build, temporaryDatabase, bank, twilio] = await Promise.all([
    createProductionBuild(buildOptions),
    createMigratedDatabase(),
    startMockBank({ initialStatus: 'ACSC' }),
    startMockTwilio(),
  ]);
  const databaseUrl = temporaryDatabase.url;
  const pool = createPool(databaseUrl, 4, () => undefined);
  const database = createDatabase(pool);
  const processes = [];
  return {
    databaseUrl,
    pool,
    database,
    bank,
    /** Stands in for the activity and token refreshes of users, during a run longer than the idle timeout. */
    renewSessions: () =>
      pool.query('update sessions set last_active_at = now(); update session_tokens set issued_at = now()'),
    /** The factories accept the result in place of a test server. */
    async startProcess(overrides = {}) {
      const settings = {
        ...createProductionSettings({ databaseUrl, bank, twilio }),
        MAX_REQUESTS_PER_MINUTE: '10000000',
        ...overrides,
      };
      const serverProcess = await startProductionServer(build, settings, { keepsLogLines: false });
      processes.push(serverProcess);
      return { ...serverProcess, database, clock: systemClock, smsSender: twilio.inbox };
    },
    async close() {
      await Promise.all(processes.map(({ stopServer }) => stopServer('SIGKILL')));
      await Promise.all([pool.end(), bank.close(), twilio.close(), build.removeBuild()]);
      await temporaryDatabase.dropDatabase();
    },
  };
}
