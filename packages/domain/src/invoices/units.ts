/** E-invoices state units as UN/ECE Recommendation 20 codes. A count of pieces needs no symbol. */
const unitSymbols = new Map(
  Object.entries({
    C62: '',
    EA: '',
    H87: '',
    NAR: '',
    XPP: '',
    GRM: 'g',
    KGM: 'kg',
    TNE: 't',
    MMT: 'mm',
    CMT: 'cm',
    MTR: 'm',
    KMT: 'km',
    MTK: 'm²',
    MTQ: 'm³',
    LTR: 'l',
    MIN: 'min',
    HUR: 'h',
    DAY: 'd',
    KWH: 'kWh',
  }),
);

export function getUnitSymbol(unit: string): string {
  return unitSymbols.get(unit) ?? unit;
}
