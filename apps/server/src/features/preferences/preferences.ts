import type { Language, Preferences } from '@bank/contract';
import { sql } from 'kysely';
import type { Database } from '../../database/schema';
import { mergePreferences } from './mergePreferences';

export async function getPreferences(database: Database, businessId: string, userId: string): Promise<Preferences> {
  const row = await database
    .selectFrom('preferences')
    .select('settings')
    .where('businessId', '=', businessId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return mergePreferences(row?.settings ?? {});
}

/** Merges in one statement, so concurrent changes to different settings both apply. */
export async function savePreferences(
  database: Database,
  businessId: string,
  userId: string,
  changes: Partial<Preferences>,
  precedence: 'changes' | 'stored' = 'changes',
): Promise<Preferences> {
  const mergedSettings =
    precedence === 'changes'
      ? sql<string>`preferences.settings || excluded.settings`
      : sql<string>`excluded.settings || preferences.settings`;
  const { settings } = await database
    .insertInto('preferences')
    .values({ businessId, userId, settings: JSON.stringify(changes) })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ settings: mergedSettings }))
    .returning('settings')
    .executeTakeFirstOrThrow();
  return mergePreferences(settings);
}

/** Has no effect on a user who already has a language. */
export async function setInitialLanguage(
  database: Database,
  businessId: string,
  userId: string,
  language: Language,
): Promise<void> {
  await savePreferences(database, businessId, userId, { language }, 'stored');
}
