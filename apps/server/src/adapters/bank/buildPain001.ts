import {
  findClearingSystem,
  getTransferType,
  isCreditorReference,
  MAX_NAME_LENGTH,
  MAX_TOWN_LENGTH,
  toDecimalString,
  toSepaText,
  type Destination,
} from '@bank/domain';
import type { ProcessorPayment } from '../../ports/paymentProcessor';
import { buildXml, type XmlContent } from '../../xml/buildXml';
import { MAX_POSTAL_CODE_LENGTH, MAX_STREET_LENGTH, toPaymentIdentifier } from '../../xml/iso20022';

/** Only the debtor's details can be too long. The signed fields were measured before signing. */
function toOptionalText(text: string, maxLength: number): string | undefined {
  return toSepaText(text).slice(0, maxLength).trim() || undefined;
}

function buildDebtor({ name, street, postalCode, town, country }: ProcessorPayment['debtor']) {
  return {
    Nm: toOptionalText(name, MAX_NAME_LENGTH),
    PstlAdr: {
      StrtNm: toOptionalText(street, MAX_STREET_LENGTH),
      PstCd: toOptionalText(postalCode, MAX_POSTAL_CODE_LENGTH),
      TwnNm: toOptionalText(town, MAX_TOWN_LENGTH),
      Ctry: country,
    },
  };
}

function buildCreditorAgent({ bic, clearingCode, country }: Destination): XmlContent | undefined {
  if (bic === null) return undefined;
  const clearingSystem = findClearingSystem(country);
  const member =
    clearingCode && clearingSystem ? { ClrSysId: { Cd: clearingSystem.code }, MmbId: clearingCode } : undefined;
  return { FinInstnId: { BICFI: bic, ClrSysMmbId: member } };
}

function buildCreditor(destination: Destination): XmlContent {
  const { name, iban, accountNumber, town, country } = destination;
  return {
    CdtrAgt: buildCreditorAgent(destination),
    // A structured address needs a town; a country alone is refused.
    Cdtr: { Nm: toSepaText(name), PstlAdr: town ? { TwnNm: toSepaText(town), Ctry: country } : undefined },
    CdtrAcct: { Id: iban === null ? { Othr: { Id: accountNumber ?? undefined } } : { IBAN: iban } },
  };
}

function buildRemittance(reference: string): XmlContent | undefined {
  const text = toSepaText(reference);
  // Invoices print a creditor reference in groups of four characters.
  const compactText = text.replaceAll(' ', '').toUpperCase();
  if (isCreditorReference(compactText))
    return { Strd: { CdtrRefInf: { Tp: { CdOrPrtry: { Cd: 'SCOR' }, Issr: 'ISO' }, Ref: compactText } } };
  return text === '' ? undefined : { Ustrd: text };
}

/** Builds a pain.001.001.09 message with one transaction. The same payment always gives the same bytes. */
export function buildPain001(payment: ProcessorPayment, debtorBic: string): string {
  const { amount, destination, sourceAccount } = payment;
  const identifier = toPaymentIdentifier(payment.id);
  const isSepa = getTransferType(destination, amount.currency) === 'eu';
  const totals = { NbOfTxs: 1, CtrlSum: toDecimalString(amount) };
  const debtor = buildDebtor(payment.debtor);
  return buildXml({
    Document: {
      '@xmlns': 'urn:iso:std:iso:20022:tech:xsd:pain.001.001.09',
      CstmrCdtTrfInitn: {
        GrpHdr: {
          MsgId: identifier,
          CreDtTm: payment.dispatchedAt.toISOString(),
          ...totals,
          InitgPty: { Nm: debtor.Nm },
        },
        PmtInf: {
          PmtInfId: identifier,
          PmtMtd: 'TRF',
          ...totals,
          PmtTpInf: isSepa ? { SvcLvl: { Cd: 'SEPA' } } : undefined,
          ReqdExctnDt: { Dt: payment.executionDate },
          Dbtr: debtor,
          DbtrAcct: { Id: { IBAN: sourceAccount.iban }, Ccy: sourceAccount.currency },
          DbtrAgt: { FinInstnId: { BICFI: debtorBic } },
          ChrgBr: isSepa ? 'SLEV' : 'SHAR',
          CdtTrfTxInf: {
            PmtId: { InstrId: identifier, EndToEndId: identifier },
            Amt: { InstdAmt: { '@Ccy': amount.currency, '#text': toDecimalString(amount) } },
            ...buildCreditor(destination),
            RmtInf: buildRemittance(payment.reference),
          },
        },
      },
    },
  });
}
