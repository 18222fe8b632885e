import { randomBytes } from 'node:crypto';
import { migrateDatabase } from '@bank/server/database/migrate';
import {
  createPostgresDatabase,
  dropPostgresDatabase,
  getDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/localDatabase';

export async function createEmptyDatabase(templateUrl?) {
  const url = replaceDatabaseName(getDatabaseUrl(process.env), `corporate_bank_test_${randomBytes(6).toString('hex')}`);
  await createPostgresDatabase(url, templateUrl);
  return { url, dropDatabase: () => dropPostgresDatabase(url) };
}

export async function createMigratedDatabase() {
  const templateUrl = process.env.TEMPLATE_DATABASE_URL;
  if (templateUrl) return createEmptyDatabase(templateUrl);
  const database = await createEmptyDatabase();
  await migrateDatabase(database.url).catch(async (error) => {
    await database.dropDatabase();
    throw error;
  });
  return database;
}
