import type { InvoiceRecordInput } from '@bank/contract';
import {
  addMoney,
  applyDiscount,
  createMoney,
  roundToMoney,
  subtractMoney,
  sumMoney,
  toDecimal,
  toDecimalString,
} from '@bank/domain';
import { pickInteger, pickItem } from './pickValue';

type Product = [description: string, unit: string, unitPriceMinorUnits: number, packQuantity: number];

// The prefix of a SKU is its department. One delivery comes from one department.
const products = {
  'MAS-1025': ['General purpose cement 25 kg', 'bag', 745, 14],
  'MAS-1100': ['Solid concrete block 440 × 215 × 100 mm', 'pc', 112, 88],
  'MAS-1210': ['Washed sand, bulk bag', 'bag', 6200, 2],
  'MAS-1340': ['Stainless wall ties 250 mm, box of 250', 'box', 5890, 1],
  'MAS-1415': ['Prestressed lintel 100 × 65 × 1500 mm', 'pc', 1377, 6],
  'MAS-1560': ['Reinforcing mesh A393 4.8 × 2.4 m', 'sheet', 9450, 2],
  'TIM-2044': ['C16 timber 44 × 150 mm, 4.8 m', 'pc', 1865, 10],
  'TIM-2118': ['OSB/3 board 18 mm, 2440 × 1220 mm', 'sheet', 2640, 6],
  'TIM-2235': ['Treated batten 35 × 50 mm, 4.8 m', 'pc', 485, 20],
  'TIM-2390': ['Ring nails 3.1 × 90 mm, box of 2200', 'box', 5475, 1],
  'DRY-3012': ['Plasterboard 12.5 mm, 2400 × 1200 mm', 'sheet', 1420, 12],
  'DRY-3125': ['Skim coat plaster 25 kg', 'bag', 1295, 8],
  'DRY-3200': ['PIR insulation board 100 mm', 'sheet', 3890, 5],
  'DRY-3338': ['Drywall screws 38 mm, box of 1000', 'box', 1180, 2],
  'ROF-4060': ['Fibre cement slate 600 × 300 mm', 'pc', 189, 100],
  'ROF-4150': ['Breather membrane 1.5 × 50 m', 'roll', 11_800, 1],
  'ROF-4230': ['Lead flashing code 4, 300 mm × 6 m', 'roll', 14_650, 1],
  'ROF-4312': ['Half-round gutter 112 mm, 4 m', 'pc', 1540, 4],
  'DRN-5110': ['Sewer pipe 110 mm, 6 m', 'pc', 2780, 5],
  'DRN-5245': ['Sewer bend 110 mm, 45°', 'pc', 635, 6],
  'DRN-5320': ['Inspection chamber 320 mm with cover', 'pc', 6420, 2],
  'DRN-5400': ['Radon barrier 4 × 20 m', 'roll', 16_900, 1],
} satisfies Record<string, Product>;

type Sku = keyof typeof products;
const skus = Object.keys(products) as Sku[];

export interface OrderLine {
  sku: Sku;
  quantity: number;
  unitPriceMinorUnits?: number;
  discountPercent?: string;
}

export function pickOrderLines(key: string): OrderLine[] {
  const department = pickItem(`${key} department`, skus).slice(0, 3);
  return skus
    .filter((sku) => sku.startsWith(department))
    .filter((sku, index) => index === 0 || pickInteger(`${key} ${sku} included`, 0, 2) > 0)
    .map((sku) => {
      const packCount = pickInteger(`${key} ${sku} packs`, 1, 4);
      return { sku, quantity: packCount * products[sku][3], discountPercent: packCount === 4 ? '3' : '0' };
    });
}

export function priceOrderLines(
  orderLines: readonly OrderLine[],
  currency: string,
  vatPercent = 23,
): Pick<InvoiceRecordInput, 'currency' | 'net' | 'vat' | 'gross' | 'lines'> {
  const lines = orderLines.map(({ sku, quantity, unitPriceMinorUnits, discountPercent = '0' }) => {
    const [description, unit, listPriceMinorUnits] = products[sku];
    const unitPrice = createMoney(unitPriceMinorUnits ?? listPriceMinorUnits, currency);
    const listTotal = createMoney(unitPrice.minorUnits * quantity, currency);
    const total = applyDiscount(listTotal, discountPercent);
    const lineDiscount = toDecimalString(subtractMoney(listTotal, total));
    return { sku, description, unit, qty: quantity, unitPrice: toDecimalString(unitPrice), lineDiscount, total };
  });
  const net = sumMoney(
    lines.map(({ total }) => total),
    currency,
  );
  const vat = roundToMoney(toDecimal(net).times(vatPercent).div(100), currency);
  return {
    currency,
    net: toDecimalString(net),
    vat: toDecimalString(vat),
    gross: toDecimalString(addMoney(net, vat)),
    lines: lines.map((line) => ({ ...line, total: toDecimalString(line.total) })),
  };
}
