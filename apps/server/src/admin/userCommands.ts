import { BASE_CURRENCY, toDecimalString, USER_ROLES, type Money, type UserRole } from '@bank/domain';
import { InvalidArgumentError } from 'commander';
import type { Database } from '../database/schema';
import type { User } from '../features/auth/users';
import type { BusinessScope } from '../scope';
import type { Cli, UseCases } from './cli';
import { createBusinessOption, parseAmountOption } from './options';

interface UserOptions {
  displayName: string;
  phone: string;
  roles: UserRole[];
  approvalLimit?: Money;
}

const PHONE_HELP = 'mobile number, international or in the country of the business';
const ROLES_HELP = '"payer", "approver", "payer,approver" or "none" (read only)';
const LIMIT_HELP = 'EUR that a user with both roles may pay without approval';

function parseRoles(text: string): UserRole[] {
  const names = text
    .toLowerCase()
    .split(/[\s,]+/)
    .filter(Boolean);
  if (names.join() === 'none') return [];
  const roles = USER_ROLES.filter((role) => names.includes(role));
  if (roles.length === 0 || roles.length !== new Set(names).size)
    throw new InvalidArgumentError(`Expected ${ROLES_HELP}.`);
  return roles;
}

function parseLimit(text: string): Money {
  return parseAmountOption('--approval-limit', text, BASE_CURRENCY);
}

function toUserRecord({ username, displayName, phone, roles, approvalLimit, isActive, hasPassword }: User) {
  return { username, displayName, phone, roles, approvalLimit: toDecimalString(approvalLimit), isActive, hasPassword };
}

export function addUserCommands({ program, runWithDatabase, printRecord, printRecords }: Cli): void {
  program.commandsGroup('Users:');

  function runForUser(
    username: string,
    runAction: (useCases: UseCases, database: Database, scope: BusinessScope, userId: string) => Promise<void>,
  ): Promise<void> {
    return runWithDatabase(async (useCases, { database, clock, changes }) => {
      const { id, businessId } = await useCases.getUserByUsername(database, username);
      await runAction(useCases, database, await useCases.loadScope(database, businessId, clock.getNow()), id);
      changes.publishChange(businessId);
    });
  }

  program
    .command('create-user <username>')
    .description('create a user and print the one-time code for setting a password')
    .addOption(createBusinessOption().makeOptionMandatory())
    .requiredOption('--display-name <name>', 'full name')
    .requiredOption('--phone <number>', PHONE_HELP)
    .requiredOption('--roles <roles>', ROLES_HELP, parseRoles)
    .option('--approval-limit <amount>', `${LIMIT_HELP} (default: 0)`, parseLimit)
    .action((username: string, options: UserOptions & { business: string }) =>
      runWithDatabase(async (useCases, dependencies) => {
        const scope = await useCases.resolveBusinessScope(dependencies, options.business);
        const record = await useCases.runInTransaction(dependencies.database, async (transaction) => {
          const user = await useCases.createUser(transaction, scope, {
            approvalLimit: parseLimit('0'),
            ...options,
            username,
          });
          return { ...toUserRecord(user), ...(await useCases.issuePasswordSetupCode(transaction, scope, user.id)) };
        });
        printRecord(record);
      }),
    );

  program
    .command('update-user <username>')
    .description('change the roles, approval limit, phone or name of a user')
    .option('--display-name <name>', 'full name')
    .option('--phone <number>', PHONE_HELP)
    .option('--roles <roles>', ROLES_HELP, parseRoles)
    .option('--approval-limit <amount>', LIMIT_HELP, parseLimit)
    .action((username: string, options: Partial<UserOptions>) =>
      runForUser(username, async (useCases, database, scope, userId) => {
        printRecord(toUserRecord(await useCases.updateUser(database, scope, userId, options)));
      }),
    );

  program
    .command('issue-setup-code <username>')
    .description('print a new one-time code, for a forgotten password')
    .action((username: string) =>
      runForUser(username, async (useCases, database, scope, userId) => {
        printRecord(await useCases.issuePasswordSetupCode(database, scope, userId));
      }),
    );

  program
    .command('deactivate-user <username>')
    .description('block a user, unlink their phones and end their sessions')
    .action((username: string) =>
      runForUser(username, async (useCases, database, scope, userId) => {
        await useCases.deactivateUser(database, scope, userId);
        printRecord({ deactivatedUser: username });
      }),
    );

  program
    .command('reactivate-user <username>')
    .description('unblock a user and print the one-time code for setting a new password')
    .action((username: string) =>
      runForUser(username, async (useCases, database, scope, userId) => {
        printRecord(await useCases.reactivateUser(database, scope, userId));
      }),
    );

  program
    .command('revoke-device <username> <deviceId>')
    .description('unlink a phone and end its sessions')
    .action((username: string, deviceId: string) =>
      runForUser(username, async (useCases, database, scope, userId) => {
        await useCases.revokeDevice(database, scope, userId, deviceId);
        printRecord({ revokedDeviceId: deviceId });
      }),
    );

  program
    .command('list-users')
    .description('list the users of a business')
    .addOption(createBusinessOption().makeOptionMandatory())
    .action((options: { business: string }) =>
      runWithDatabase(async (useCases, dependencies) => {
        const { businessId } = await useCases.resolveBusinessScope(dependencies, options.business);
        printRecords((await useCases.listUsers(dependencies.database, businessId)).map(toUserRecord));
      }),
    );

  program
    .command('list-devices <username>')
    .description('list the linked phones of a user')
    .action((username: string) =>
      runWithDatabase(async (useCases, { database }) => {
        const { id, businessId } = await useCases.getUserByUsername(database, username);
        printRecords(await useCases.listDevices(database, businessId, id));
      }),
    );
}
