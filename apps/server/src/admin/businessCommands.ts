import type { Account } from '@bank/contract';
import { toDecimalString } from '@bank/domain';
import type { SupplierAccount } from '../features/invoices/supplierAccounts';
import type { Cli, UseCases } from './cli';
import { createBusinessOption, parseAmountOption, parseInteger } from './options';

interface AccountOptions {
  business: string;
  name: string;
  iban: string;
  currency: string;
  openingBalance: string;
}

type SupplierAccountOptions = { business: string; name: string; paymentTermDays?: number } & Partial<
  Record<'iban' | 'accountNumber' | 'bic' | 'clearingCode' | 'town' | 'country' | 'currency', string>
>;

const EMPTY_DETAILS = {
  iban: null,
  accountNumber: null,
  bic: null,
  clearingCode: null,
  town: null,
  country: null,
  currency: null,
};

function toAccountRecord({ id, name, iban, currency, booked, available }: Account) {
  return { id, name, iban, currency, booked: toDecimalString(booked), available: toDecimalString(available) };
}

function toSupplierAccountRecord({ currency, destination, paymentTermDays }: SupplierAccount) {
  return { currency, ...destination, paymentTermDays };
}

export function addBusinessCommands({ program, runWithDatabase, printRecord, printRecords }: Cli): void {
  program.commandsGroup('Businesses:');

  function addScopedCommand(name: string, description: string) {
    return program.command(name).description(description).addOption(createBusinessOption().makeOptionMandatory());
  }

  program
    .command('create-business')
    .description('create a business; its name and address appear in its payments')
    .requiredOption('--name <name>', 'registered name')
    .requiredOption('--street <street>', 'street and number')
    .requiredOption('--postal-code <code>', 'postal code')
    .requiredOption('--town <town>', 'town')
    .requiredOption('--country <code>', 'ISO 3166 code, such as DE')
    .requiredOption('--time-zone <name>', 'decides its date, such as Europe/Berlin')
    .action((options: Parameters<UseCases['createBusiness']>[1]) =>
      runWithDatabase(async (useCases, { database, clock }) =>
        printRecord(await useCases.createBusiness(database, options, clock.getNow())),
      ),
    );

  addScopedCommand('create-account', 'create an account')
    .requiredOption('--name <name>', 'name that the users see')
    .requiredOption('--iban <iban>', 'IBAN, with or without spaces')
    .requiredOption('--currency <code>', 'ISO 4217 code, such as EUR')
    .option('--opening-balance <amount>', 'booked balance to start from', '0')
    .action((options: AccountOptions) =>
      runWithDatabase(async (useCases, dependencies) => {
        const scope = await useCases.resolveBusinessScope(dependencies, options.business);
        const balance = parseAmountOption('--opening-balance', options.openingBalance, options.currency);
        const openingBalance = balance.minorUnits > 0 ? balance : undefined;
        printRecord(
          toAccountRecord(await useCases.createAccount(dependencies.database, scope, { ...options, openingBalance })),
        );
      }),
    );

  addScopedCommand('create-supplier-account', 'set or replace the account that invoice payments go to')
    .requiredOption('--name <name>', 'name of the supplier')
    .option('--iban <iban>', 'IBAN, with or without spaces')
    .option('--account-number <number>', 'for a country without IBANs')
    .option('--clearing-code <code>', 'routing number, BSB, transit number or IFSC')
    .option('--bic <bic>', 'required except for EUR within the EEA')
    .option('--town <town>', 'required except for EUR within SEPA')
    .option('--country <code>', 'default: the country of the IBAN')
    .option('--currency <code>', 'default: every currency without its own account')
    .option('--payment-term-days <days>', 'for invoices without a due date (default: 30)', parseInteger)
    .action(({ business, paymentTermDays, ...fields }: SupplierAccountOptions) =>
      runWithDatabase(async (useCases, dependencies) => {
        const scope = await useCases.resolveBusinessScope(dependencies, business);
        const details = { ...EMPTY_DETAILS, ...fields };
        const input = { currency: details.currency, details, paymentTermDays };
        printRecord(toSupplierAccountRecord(await useCases.saveSupplierAccount(dependencies.database, scope, input)));
      }),
    );

  program
    .command('list-businesses')
    .description('list the businesses')
    .action(() =>
      runWithDatabase(async (useCases, { database }) => printRecords(await useCases.listBusinesses(database))),
    );

  addScopedCommand('list-accounts', 'list the accounts of a business, with balances').action(
    (options: { business: string }) =>
      runWithDatabase(async (useCases, dependencies) => {
        const { businessId } = await useCases.resolveBusinessScope(dependencies, options.business);
        printRecords((await useCases.listAccounts(dependencies.database, businessId)).map(toAccountRecord));
      }),
  );

  addScopedCommand('list-supplier-accounts', 'list the supplier accounts of a business').action(
    (options: { business: string }) =>
      runWithDatabase(async (useCases, dependencies) => {
        const { businessId } = await useCases.resolveBusinessScope(dependencies, options.business);
        printRecords(
          (await useCases.listSupplierAccounts(dependencies.database, businessId)).map(toSupplierAccountRecord),
        );
      }),
  );
}
