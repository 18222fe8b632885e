import type { Money } from '../money/money';

export interface BudgetCandidate {
  invoiceId: string;
  amountDue: Money;
  discount: Money;
}

interface Item {
  invoiceId: string;
  cost: number;
  profit: number;
}

/** A subset of the items, as a linked list that shares its tail with smaller subsets. */
interface Subset {
  cost: number;
  profit: number;
  item?: Item;
  parent?: Subset;
}

/** Rounding the large profits and filling greedily with small items each lose at most this share of the optimum. */
const ERROR_BOUND = 0.005;

function compareByYield(left: Item, right: Item): number {
  const difference = BigInt(right.profit) * BigInt(left.cost) - BigInt(left.profit) * BigInt(right.cost);
  return difference === 0n ? right.profit - left.profit : Number(difference);
}

function addItem(parent: Subset, item: Item): Subset {
  return { cost: parent.cost + item.cost, profit: parent.profit + item.profit, item, parent };
}

function fillGreedily(subset: Subset, items: readonly Item[], capacity: number): Subset {
  return items.reduce((result, item) => (result.cost + item.cost <= capacity ? addItem(result, item) : result), subset);
}

/** Returns the optimum of the fractional relaxation, an upper bound for every subset of `sortedItems`. */
function calculateUpperBound(sortedItems: readonly Item[], capacity: number): number {
  let remainingCapacity = capacity;
  let profit = 0;
  for (const item of sortedItems) {
    if (item.cost > remainingCapacity) {
      return profit + Number((BigInt(item.profit) * BigInt(remainingCapacity)) / BigInt(item.cost));
    }
    remainingCapacity -= item.cost;
    profit += item.profit;
  }
  return profit;
}

/** Of the items with one rounded profit, no subset needs more than the cheapest `maxItemCount`. */
function dropRedundantItems(cheapestFirst: readonly Item[], profitUnit: number, maxItemCount: number): Item[] {
  const counts = new Map<number, number>();
  return cheapestFirst.filter(({ profit }) => {
    const level = Math.floor(profit / profitUnit);
    const count = (counts.get(level) ?? 0) + 1;
    counts.set(level, count);
    return count <= maxItemCount;
  });
}

/** Returns the cheapest subset for each total profit, with profits rounded down to multiples of `profitUnit`. */
function enumerateSubsets(items: readonly Item[], capacity: number, profitUnit: number, maxProfit: number): Subset[] {
  const levelCount = Math.floor(maxProfit / profitUnit) + 1;
  const costs = new Float64Array(levelCount).fill(capacity + 1);
  const subsets = new Array<Subset | undefined>(levelCount).fill(undefined);
  costs[0] = 0;
  subsets[0] = { cost: 0, profit: 0 };
  for (const item of items) {
    const step = Math.floor(item.profit / profitUnit);
    for (let level = levelCount - 1; level >= step; level -= 1) {
      const cost = (costs[level - step] ?? Infinity) + item.cost;
      if (cost >= (costs[level] ?? 0)) continue;
      const parent = subsets[level - step];
      costs[level] = cost;
      subsets[level] = parent && addItem(parent, item);
    }
  }
  // A subset is dominated when one with a higher rounded profit costs no more.
  const frontier: Subset[] = [];
  for (const subset of subsets.reverse()) {
    if (subset && subset.cost < (frontier.at(-1)?.cost ?? Infinity)) frontier.push(subset);
  }
  return frontier;
}

/**
 * Returns the ids of the invoices that maximize the total discount within `budget` (0/1 knapsack).
 * The Ibarra-Kim approximation scheme guarantees at least 99% of the optimum.
 */
export function selectInvoicesWithinBudget(candidates: BudgetCandidate[], budget: Money): string[] {
  const foreignCandidate = candidates.find(
    ({ amountDue, discount }) => amountDue.currency !== budget.currency || discount.currency !== budget.currency,
  );
  if (foreignCandidate) {
    throw new RangeError(`invoiceId ${foreignCandidate.invoiceId} is not in the budget currency ${budget.currency}`);
  }
  const capacity = budget.minorUnits;
  const items = candidates
    .map(({ invoiceId, amountDue, discount }) => ({
      invoiceId,
      cost: amountDue.minorUnits,
      profit: discount.minorUnits,
    }))
    .filter(({ cost, profit }) => cost <= capacity && profit > 0)
    .sort(compareByYield);

  let best = fillGreedily({ cost: 0, profit: 0 }, items, capacity);
  const upperBound = calculateUpperBound(items, capacity);
  if (best.profit < upperBound * (1 - ERROR_BOUND)) {
    const lowerBound = items.reduce((maximum, { profit }) => Math.max(maximum, profit), best.profit);
    const threshold = lowerBound * ERROR_BOUND;
    const smallItems = items.filter(({ profit }) => profit <= threshold);
    const largeItems = items.filter(({ profit }) => profit > threshold).sort((left, right) => left.cost - right.cost);
    const unitProfitItems = largeItems.map((item) => ({ ...item, profit: 1 }));
    const maxLargeItemCount = fillGreedily({ cost: 0, profit: 0 }, unitProfitItems, capacity).profit;
    const profitUnit = Math.max(1, Math.floor(threshold / Math.max(1, maxLargeItemCount)));
    const usefulItems = dropRedundantItems(largeItems, profitUnit, maxLargeItemCount);
    for (const subset of enumerateSubsets(usefulItems, capacity, profitUnit, upperBound)) {
      if (subset.profit + calculateUpperBound(smallItems, capacity - subset.cost) <= best.profit) continue;
      const filledSubset = fillGreedily(subset, smallItems, capacity);
      if (filledSubset.profit > best.profit) best = filledSubset;
    }
  }

  const selectedIds = new Set<string>();
  for (let subset: Subset | undefined = best; subset?.item; subset = subset.parent)
    selectedIds.add(subset.item.invoiceId);
  return candidates.map(({ invoiceId }) => invoiceId).filter((invoiceId) => selectedIds.has(invoiceId));
}
