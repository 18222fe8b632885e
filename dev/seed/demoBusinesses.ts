import type { PayeeInput, UserRole } from '@bank/domain';

// The firms, people, banks and accounts are invented. The phone numbers are in ranges reserved for fiction.

export const DEMO_PASSWORD = 'demo-password';

export interface DemoUser {
  username: string;
  displayName: string;
  phone: string;
  roles: UserRole[];
  approvalLimitEuros: number;
}

export interface DemoBusiness {
  details: { name: string; timeZone: string; street: string; postalCode: string; town: string; country: string };
  accounts: { name: string; iban: string; currency: string; openingMajorUnits: number }[];
  supplierAccounts: { currency: string | null; details: PayeeInput }[];
  users: DemoUser[];
}

export const DEMO_USERS = {
  both: {
    username: 'anna',
    displayName: 'Anna Keane',
    phone: '+353890110101',
    roles: ['payer', 'approver'],
    approvalLimitEuros: 5000,
  },
  payer: { username: 'ben', displayName: 'Ben Nowak', phone: '+353890110102', roles: ['payer'], approvalLimitEuros: 0 },
  approver: {
    username: 'clara',
    displayName: 'Clara Keane',
    phone: '+353890110103',
    roles: ['approver'],
    approvalLimitEuros: 0,
  },
  otherBusiness: {
    username: 'dirk',
    displayName: 'Dirk Lindner',
    phone: '+491713920042',
    roles: ['payer', 'approver'],
    approvalLimitEuros: 10_000,
  },
} satisfies Record<string, DemoUser>;

export const FIRM_IBANS = {
  EUR: 'IE31DEMO99001241870023',
  USD: 'IE64DEMO99001241870108',
  GBP: 'IE59DEMO99001241870295',
};

const merchantAccount: PayeeInput = {
  name: 'Corrib Builders Merchants Ltd',
  iban: 'IE41DEMO99004730556614',
  accountNumber: null,
  bic: 'DEMOIE2D',
  clearingCode: null,
  town: 'Galway',
  country: 'IE',
  currency: 'EUR',
};

export const BUILDING_FIRM: DemoBusiness = {
  details: {
    name: 'Keane Construction Ltd',
    timeZone: 'Europe/Dublin',
    street: '14 Quarry Road',
    postalCode: 'H91 X2K4',
    town: 'Galway',
    country: 'IE',
  },
  accounts: [
    { name: 'Current account', iban: FIRM_IBANS.EUR, currency: 'EUR', openingMajorUnits: 140_000 },
    { name: 'Dollar account', iban: FIRM_IBANS.USD, currency: 'USD', openingMajorUnits: 12_000 },
    { name: 'Sterling account', iban: FIRM_IBANS.GBP, currency: 'GBP', openingMajorUnits: 9500 },
  ],
  supplierAccounts: [
    { currency: null, details: merchantAccount },
    {
      currency: 'GBP',
      details: {
        ...merchantAccount,
        iban: 'GB79DEMO99104720884153',
        bic: 'DEMOGB2B',
        town: 'Newry',
        country: 'GB',
        currency: 'GBP',
      },
    },
  ],
  users: [DEMO_USERS.both, DEMO_USERS.payer, DEMO_USERS.approver],
};

export const CARPENTRY_FIRM: DemoBusiness = {
  details: {
    name: 'Lindner Holzbau GmbH',
    timeZone: 'Europe/Berlin',
    street: 'Am Sägewerk 8',
    postalCode: '79117',
    town: 'Freiburg',
    country: 'DE',
  },
  accounts: [{ name: 'Geschäftskonto', iban: 'DE36999900000417286301', currency: 'EUR', openingMajorUnits: 48_250 }],
  supplierAccounts: [
    {
      currency: null,
      details: {
        ...merchantAccount,
        name: 'Baustoffe Müller & Söhne KG',
        iban: 'DE59999900000822015477',
        bic: 'DEMODEFF',
        town: 'Offenburg',
        country: 'DE',
      },
    },
  ],
  users: [DEMO_USERS.otherBusiness],
};

export const DEMO_BUSINESSES = [BUILDING_FIRM, CARPENTRY_FIRM];
