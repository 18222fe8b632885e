import Big from 'big.js';

export interface UnitPrice {
  /** The price of `baseQuantity` units. */
  unitPrice: string;
  baseQuantity: string;
}

/** Returns the unrounded total, in major units, of a line that states none. */
export function calculateLineTotal(line: UnitPrice & { qty: string; lineDiscount: string }): string {
  return new Big(line.qty).times(line.unitPrice).div(line.baseQuantity).minus(line.lineDiscount).toFixed();
}

/** Returns the previous price per `current.baseQuantity` and the rise in percent, or null when the price did not rise. */
export function findPriceIncrease(
  current: UnitPrice,
  previous: UnitPrice,
): { previousUnitPrice: string; percent: string } | null {
  const scaledCurrent = new Big(current.unitPrice).times(previous.baseQuantity);
  const scaledPrevious = new Big(previous.unitPrice).times(current.baseQuantity);
  if (scaledPrevious.lte(0) || scaledCurrent.lte(scaledPrevious)) return null;
  const percent = scaledCurrent.minus(scaledPrevious).times(100).div(scaledPrevious);
  return {
    previousUnitPrice: scaledPrevious.div(previous.baseQuantity).round(8).toFixed(),
    percent: (percent.lt(1) ? percent.prec(1) : percent.round(1)).toFixed(),
  };
}
