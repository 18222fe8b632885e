import { createMigratedDatabase } from './temporaryDatabase';

/** Global setup: migrates one database, which `createMigratedDatabase` then copies. Returns the teardown. */
export default async function createTemplateDatabase() {
  const { url, dropDatabase } = await createMigratedDatabase();
  process.env.TEMPLATE_DATABASE_URL = url;
  return dropDatabase;
}
