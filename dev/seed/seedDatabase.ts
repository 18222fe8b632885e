import { addDays, getToday } from '@bank/domain';
import { DateTime } from 'luxon';
import { assertBatchAccepted } from '../apiClient';
import { BUILDING_FIRM, CARPENTRY_FIRM } from './demoBusinesses';
import { buildInvoiceRecord, HISTORY_DAYS, planInvoices } from './invoicePlans';
import { onboardBusiness } from './onboardBusiness';
import { listRoutineEvents } from './routineEvents';
import { listScenarioEvents } from './scenarioEvents';
import { createSeedFirm } from './seedFirm';
import { startSeedServer, type SeedServer } from './seedServer';

const GERMAN_VAT_PERCENT = 19;
const { timeZone } = BUILDING_FIRM.details;

function parseLocalTime(date: string, time: string): Date {
  return DateTime.fromISO(`${date}T${time}`, { zone: timeZone }).toJSDate();
}

async function seedBuildingFirm(server: SeedServer, now: Date): Promise<void> {
  const today = getToday(now, timeZone);
  const firm = await createSeedFirm(server);
  const invoices = planInvoices(today);
  const events = [...listRoutineEvents(firm, invoices, today), ...listScenarioEvents(firm, invoices, today)]
    .map(({ date, time, runEvent }) => ({ instant: parseLocalTime(date, time), runEvent }))
    .sort((left, right) => left.instant.getTime() - right.instant.getTime());
  for (const { instant, runEvent } of events) {
    server.setTime(instant < now ? instant : now);
    await runEvent();
  }
  server.setTime(now);
  for (const { api, deviceId, signInAgain } of Object.values(firm.phones)) {
    await signInAgain();
    await api.auth.revokeDevice({ deviceId });
  }
}

async function seedCarpentryFirm(server: SeedServer): Promise<void> {
  const today = getToday(server.getNow(), CARPENTRY_FIRM.details.timeZone);
  const supplier = await onboardBusiness(server, CARPENTRY_FIRM);
  const records = [34, 25, 17, 8, 4, 1].map((ageDays, index) =>
    buildInvoiceRecord(`RE-${7301 + index}`, { ageDays }, today, GERMAN_VAT_PERCENT),
  );
  assertBatchAccepted(await supplier.importInvoices({ records }));
}

/**
 * Replays the year before `now` through the server's use cases, into a migrated database. No worker may be
 * running on that database, because it would run the seed's jobs with another clock.
 */
export async function seedDatabase({ databaseUrl, now }: { databaseUrl: string; now: Date }): Promise<void> {
  const firstDate = addDays(getToday(now, timeZone), -HISTORY_DAYS);
  const server = await startSeedServer(databaseUrl, parseLocalTime(firstDate, '09:00'));
  try {
    await seedBuildingFirm(server, now);
    await seedCarpentryFirm(server);
    await server.runPeriodicTasks();
  } finally {
    await server.close();
  }
}
