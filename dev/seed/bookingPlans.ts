import type { BookingInput } from '@bank/contract';
import { addBusinessDays, createMoney, isBusinessDay, toCalendarDate, toDecimalString } from '@bank/domain';
import { FIRM_IBANS } from './demoBusinesses';
import { pickInteger, pickItem } from './pickValue';

const RECEIPT_WEEKDAYS = [2, 5];

const customers = [
  ['Westside Housing Association', 'Rahoon apartments'],
  ['Claddagh Hotels Ltd', 'east wing refurbishment'],
  ['M. and S. Fahy', 'extension at Barna'],
  ['Oranmore Dental Clinic', 'surgery fit-out'],
  ['St Enda’s National School', 'roof repairs'],
  ['Atlantic Cold Storage Ltd', 'loading bay'],
] as const;

const monthlyDebits = [
  {
    businessDay: 1,
    type: 'transfer',
    counterparty: 'Quarry Road Estates',
    purpose: 'Yard rent',
    range: [185_000, 185_000],
  },
  { businessDay: 2, type: 'charge', counterparty: 'Account fee', purpose: 'Account maintenance', range: [1850, 1850] },
  { businessDay: 6, type: 'transfer', counterparty: 'Western Fuel Cards', purpose: 'Diesel', range: [98_000, 164_000] },
  { businessDay: 12, type: 'transfer', counterparty: 'Revenue', purpose: 'Payroll taxes', range: [960_000, 1_140_000] },
  { businessDay: 18, type: 'transfer', counterparty: 'Payroll', purpose: 'Wages', range: [2_950_000, 3_380_000] },
] as const;

function buildReceipt(
  date: string,
  currency: keyof typeof FIRM_IBANS,
  minorUnits: number,
  counterparty: string,
  reference: string,
): BookingInput {
  const amount = toDecimalString(createMoney(minorUnits, currency));
  return {
    type: 'transfer',
    bookingId: `${date} ${counterparty}`,
    iban: FIRM_IBANS[currency],
    amount,
    currency,
    counterparty,
    reference,
  };
}

/** Returns the customer receipts and the running costs that the bank books on `date`. */
export function planBookings(date: string, ageDays: number): BookingInput[] {
  if (!isBusinessDay(date)) return [];
  const calendarDate = toCalendarDate(date).setLocale('en');
  const salesInvoice = `KC-${2400 - ageDays}`;
  let businessDay = 1;
  for (let day = addBusinessDays(date, -1); day.startsWith(date.slice(0, 7)); day = addBusinessDays(day, -1))
    businessDay++;

  const bookings = monthlyDebits
    .filter((debit) => debit.businessDay === businessDay)
    .map(({ type, counterparty, purpose, range: [min, max] }): BookingInput => {
      const minorUnits = pickInteger(`${purpose} ${ageDays}`, min, max);
      return {
        type,
        bookingId: `${date} ${purpose}`,
        iban: FIRM_IBANS.EUR,
        amount: toDecimalString(createMoney(type === 'charge' ? minorUnits : -minorUnits, 'EUR')),
        currency: 'EUR',
        counterparty,
        reference: `${purpose} ${calendarDate.toFormat('MMMM yyyy')}`,
      };
    });
  if (RECEIPT_WEEKDAYS.includes(calendarDate.weekday)) {
    const [customer, project] = pickItem(`customer ${ageDays}`, customers);
    bookings.push(
      buildReceipt(
        date,
        'EUR',
        pickInteger(`receipt ${ageDays}`, 780_000, 1_320_000),
        customer,
        `${salesInvoice} ${project}`,
      ),
    );
  }
  if (businessDay === 9 && calendarDate.month % 3 === 0) {
    bookings.push(
      buildReceipt(
        date,
        'GBP',
        pickInteger(`sterling ${ageDays}`, 240_000, 420_000),
        'Lakeland Lodges Ltd',
        `${salesInvoice} decking`,
      ),
      buildReceipt(
        date,
        'USD',
        pickInteger(`dollars ${ageDays}`, 180_000, 360_000),
        'P. Sullivan, Boston',
        'Cottage maintenance',
      ),
    );
  }
  return bookings;
}
