import { readFile } from 'node:fs/promises';
import { expect, onTestFinished, test } from 'vitest';
import { BUILDING_FIRM } from '../../dev/seed/demoBusinesses';
import { createAdminCli, createProductionBuild, runProcess } from '../support/productionServer';
import { startSeededServer } from '../support/seededServer';
import { createEmptyDatabase } from '../support/temporaryDatabase';

test('a backup restored by the documented commands passes verify-ledger', { timeout: 180_000 }, async () => {
  const [server, build, restoredDatabase] = await Promise.all([
    startSeededServer(),
    createProductionBuild(),
    createEmptyDatabase(),
  ]);
  onTestFinished(() => Promise.all([server.close(), build.removeBuild(), restoredDatabase.dropDatabase()]));

  const manual = await readFile(new URL('../../docs/operation.md', import.meta.url), 'utf8');
  const commands = manual.match(/^pg_(dump|restore) .*/gm);
  expect(commands).toHaveLength(2);
  const urls = { DATABASE_URL: server.databaseUrl, RESTORED_URL: restoredDatabase.url };
  const result = await runProcess('sh', ['-ec', commands.join('\n')], urls, build.directory);
  expect(result).toMatchObject({ exitCode: 0, stderr: '' });

  const restoredAdmin = createAdminCli(build, restoredDatabase.url);
  expect(await restoredAdmin.readRecords('verify-ledger')).toEqual([{ ledger: 'consistent' }]);
  const options = { business: BUILDING_FIRM.details.name };
  const expectedAccounts = await createAdminCli(build, server.databaseUrl).readRecords('list-accounts', options);
  expect(expectedAccounts).toHaveLength(3);
  expect(await restoredAdmin.readRecords('list-accounts', options)).toEqual(expectedAccounts);
});
