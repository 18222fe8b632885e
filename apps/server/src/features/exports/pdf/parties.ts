import { formatIban, type Destination } from '@bank/domain';
import type { Business } from '../../businesses/businesses';
import { createText } from './blocks';
import { STYLES, type StyledText } from './theme';

export function describeParty(label: string, name: string, details: readonly (string | null)[]): StyledText[] {
  return [
    createText(label, STYLES.caption),
    createText(name, STYLES.strong),
    ...details.map((detail) => createText(detail)),
  ];
}

export function describeBusiness(label: string, { name, street, postalCode, town, country }: Business): StyledText[] {
  return describeParty(label, name, [street, `${postalCode} ${town}, ${country}`]);
}

export function describeDestination(label: string, destination: Destination): StyledText[] {
  const { name, town, country, iban, clearingCode, accountNumber, bic } = destination;
  return describeParty(label, name, [
    town && `${town}, ${country}`,
    iban ? `IBAN ${formatIban(iban)}` : [clearingCode, accountNumber].filter(Boolean).join(' / '),
    bic && `BIC ${bic}`,
  ]);
}
