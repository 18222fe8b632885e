import { compareDates, excludeRestatedPayments } from '@bank/domain';
import { matchAny } from '../../database/expressions';
import { findInvoiceRows, ZERO_PAID_PARTS, type InvoiceRow } from './invoiceRows';
import type { Payables } from './payables';
import { findReservations, invalidateReservations } from './reservations';
import { createInvoiceChange, saveInvoices } from './saveInvoices';

const numberCollator = new Intl.Collator('en', { numeric: true });

/** Returns every invoice that corrections connect to `invoiceNumber`, in either direction. */
async function loadVersions({ transaction, scope }: Payables, invoiceNumber: string): Promise<InvoiceRow[]> {
  const versions = new Map<string, InvoiceRow>();
  const visitedNumbers = new Set<string>();
  for (let numbers = [invoiceNumber]; numbers.length > 0;) {
    for (const number of numbers) visitedNumbers.add(number);
    const rows = [
      ...(await findInvoiceRows(transaction, scope.businessId, 'number', numbers)),
      ...(await findInvoiceRows(transaction, scope.businessId, 'supersededNumber', numbers)),
    ];
    for (const row of rows) versions.set(row.id, row);
    numbers = rows
      .flatMap(({ number, supersededNumber }) => [number, supersededNumber ?? number])
      .filter((number) => !visitedNumbers.has(number));
  }
  return [...versions.values()];
}

/** The current version is the newest one that nothing corrects or has superseded, preferably not voided. */
function findCurrentVersion(versions: readonly InvoiceRow[]): InvoiceRow | undefined {
  const correctedNumbers = new Set(versions.map(({ supersededNumber }) => supersededNumber));
  return versions.toSorted(
    (left, right) =>
      Number(correctedNumbers.has(left.number)) - Number(correctedNumbers.has(right.number)) ||
      Number(left.supersededBy !== null) - Number(right.supersededBy !== null) ||
      Number(left.isVoided) - Number(right.isVoided) ||
      compareDates(right.issueDate, left.issueDate) ||
      numberCollator.compare(right.number, left.number),
  )[0];
}

function inheritPaidParts(heir: InvoiceRow, version: InvoiceRow): InvoiceRow {
  return {
    ...heir,
    ...excludeRestatedPayments(heir, version),
    collectionMethod: heir.collectionMethod ?? version.collectionMethod,
    paidCash: heir.paidCash + version.paidCash,
    paidElsewhere: heir.paidElsewhere + version.paidElsewhere,

    appliedCredit: heir.appliedCredit + version.appliedCredit,
    paidDiscount: Math.max(heir.paidDiscount, version.paidDiscount),
    discountDate: heir.discountDate ?? version.discountDate,
  };
}

async function moveRecords(payables: Payables, sourceIds: readonly string[], invoiceId: string): Promise<void> {
  const { transaction, scope } = payables;
  await transaction
    .updateTable('creditApplications')
    .set({ invoiceId })
    .where('businessId', '=', scope.businessId)
    .where('invoiceId', '=', matchAny(sourceIds))
    .execute();
  const moveAllocations = transaction
    .updateTable('invoiceAllocations')
    .set({ invoiceId })
    .where('businessId', '=', scope.businessId);
  await moveAllocations
    .where('invoiceId', '=', matchAny(sourceIds))
    .where('status', 'in', ['settled', 'reversed'])
    .execute();

  // An invoice has one reservation. Any other payment in transit stays on its own version and becomes credit.
  const inTransit = await findReservations(payables, [...sourceIds, invoiceId], 'dispatched');
  if (inTransit[0] && !inTransit.some((reservation) => reservation.invoiceId === invoiceId)) {
    await invalidateReservations(payables, await findReservations(payables, [invoiceId], 'reserved'));
    await moveAllocations.where('invoiceId', '=', inTransit[0].invoiceId).where('status', '=', 'dispatched').execute();
  }
}

/**
 * Leaves one payable version of each corrected invoice among `savedInvoices`, whatever the order of arrival.
 * It inherits the payments of the other versions; those in another currency become credit instead.
 * Returns the ids of all versions, whose credit notes the caller reattaches.
 */
export async function applyCorrections(payables: Payables, savedInvoices: readonly InvoiceRow[]): Promise<string[]> {
  const versionIds: string[] = [];
  const earlierCorrections = await findInvoiceRows(
    payables.transaction,
    payables.scope.businessId,
    'supersededNumber',
    savedInvoices.map(({ number }) => number),
  );
  const pendingNumbers = new Set(
    [...savedInvoices, ...earlierCorrections].flatMap(({ supersededNumber }) => supersededNumber ?? []),
  );
  for (const correctedNumber of pendingNumbers) {
    const versions = await loadVersions(payables, correctedNumber);
    for (const { number } of versions) pendingNumbers.delete(number);
    versionIds.push(...versions.map(({ id }) => id));
    const current = findCurrentVersion(versions);
    if (!current) continue;
    const superseded = versions.filter((version) => version !== current);
    const inherited = superseded.filter(({ currency }) => currency === current.currency);
    await saveInvoices(payables, [
      { before: current, after: inherited.reduce(inheritPaidParts, { ...current, supersededBy: null }) },
      ...superseded.map((version) =>
        createInvoiceChange(version, { supersededBy: current.id, ...(inherited.includes(version) && ZERO_PAID_PARTS) }),
      ),
    ]);
    await moveRecords(
      payables,
      inherited.map(({ id }) => id),
      current.id,
    );
  }
  return versionIds;
}
