import { seedDatabase } from '../../dev/seed/seedDatabase';
import { createMigratedDatabase } from './temporaryDatabase';
import { START_TIME, startTestServer } from './testServer';

/** Like `startTestServer`, on a database that holds the demo data of `npm run dev`. */
export async function startSeededServer({ startTime = START_TIME, ...options } = {}) {
  const { url: databaseUrl, dropDatabase } = await createMigratedDatabase();
  try {
    await seedDatabase({ databaseUrl, now: new Date(startTime) });
    const server = await startTestServer({ ...options, startTime, peer: { databaseUrl } });
    return { ...server, close: () => server.close().finally(dropDatabase) };
  } catch (error) {
    await dropDatabase();
    throw error;
  }
}
