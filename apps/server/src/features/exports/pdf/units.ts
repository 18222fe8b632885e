import type { ExportTexts } from '../texts/en';

/** Returns a function that abbreviates common unit codes of UN/ECE Recommendation 20 and keeps any other unit. */
export function createUnitFormat({ units }: ExportTexts): (unit: string) => string {
  const abbreviations = new Map(
    Object.entries({
      C62: '',
      H87: units.piece,
      EA: units.piece,
      XPP: units.piece,
      HUR: 'h',
      MIN: 'min',
      DAY: units.day,
      WEE: units.week,
      MON: units.month,
      ANN: units.year,
      MTR: 'm',
      KMT: 'km',
      MTK: 'm²',
      MTQ: 'm³',
      LTR: 'l',
      GRM: 'g',
      KGM: 'kg',
      TNE: 't',
      KWH: 'kWh',
    }),
  );
  return (unit) => abbreviations.get(unit) ?? unit;
}
