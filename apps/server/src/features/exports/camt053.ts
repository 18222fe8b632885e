import { createHash, randomBytes } from 'node:crypto';
import { toDecimalString, type Money } from '@bank/domain';
import { DateTime } from 'luxon';
import { streamXml, type XmlContent } from '../../xml/buildXml';
import { toPaymentIdentifier } from '../../xml/iso20022';
import type { StatementEntry } from '../ledger/statement';
import type { Statement } from './statement';

/** Returns the domain, family and sub-family of the ISO 20022 bank transaction code. */
function getTransactionCode({ kind, amount }: StatementEntry): [string, string, string] {
  const isDebit = amount.minorUnits < 0;
  switch (kind) {
    case 'opening_balance':
      return ['ACMT', 'OPCL', 'ACCO'];
    case 'charge':
      return ['ACMT', isDebit ? 'MDOP' : 'MCOP', 'CHRG'];
    case 'payment':
    case 'transfer':
      return ['PMNT', isDebit ? 'ICDT' : 'RCDT', 'OTHR'];
    case 'fee':
      return ['PMNT', 'ICDT', 'FEES'];
    case 'adjustment':
      return ['PMNT', 'ICDT', 'ADJT'];
    case 'return':
      return ['PMNT', 'ICDT', 'RRTN'];
  }
}

/** Splits `text` into values of the type Max140Text, which cannot be empty. */
function splitText(text: string): string[] | undefined {
  return text.match(/.{1,140}/gsu) ?? undefined;
}

function buildAmount({ minorUnits, currency }: Money): XmlContent {
  return {
    Amt: { '@Ccy': currency, '#text': toDecimalString({ minorUnits: Math.abs(minorUnits), currency }) },
    CdtDbtInd: minorUnits < 0 ? 'DBIT' : 'CRDT',
  };
}

function buildBalance(code: 'OPBD' | 'CLBD', amount: Money, date: string): XmlContent {
  return { Tp: { CdOrPrtry: { Cd: code } }, ...buildAmount(amount), Dt: { Dt: date } };
}

function buildParties({ amount, paymentId, counterparty, counterpartyIban }: StatementEntry): XmlContent | undefined {
  const name = splitText(counterparty)?.[0];
  if (!name && !counterpartyIban) return undefined;
  // A return keeps the roles of the original payment.
  const role = paymentId !== null || amount.minorUnits < 0 ? 'Cdtr' : 'Dbtr';
  return {
    [role]: name ? { Pty: { Nm: name } } : undefined,
    [`${role}Acct`]: counterpartyIban ? { Id: { IBAN: counterpartyIban } } : undefined,
  };
}

async function* buildEntries(entries: AsyncIterable<StatementEntry>): AsyncGenerator<XmlContent> {
  for await (const entry of entries) {
    const [domain, family, subFamily] = getTransactionCode(entry);
    const referenceParts = splitText(entry.reference);
    const amount = buildAmount(entry.amount);
    yield {
      Ntry: {
        ...amount,
        Sts: { Cd: 'BOOK' },
        BookgDt: { Dt: entry.bookingDate },
        ValDt: { Dt: entry.bookingDate },
        AcctSvcrRef: entry.id,
        BkTxCd: { Domn: { Cd: domain, Fmly: { Cd: family, SubFmlyCd: subFamily } } },
        NtryDtls: {
          TxDtls: {
            Refs: {
              AcctSvcrRef: entry.id,
              EndToEndId: entry.paymentId ? toPaymentIdentifier(entry.paymentId) : undefined,
            },
            ...amount,
            RltdPties: buildParties(entry),
            RmtInf: referenceParts && { Ustrd: referenceParts },
          },
        },
      },
    };
  }
}

/** Serializes `statement` as camt.053.001.08. */
export function generateCamt053(statement: Statement): AsyncIterable<string> {
  const { business, account, from, to } = statement;
  const createdAt = statement.createdAt.toISOString();
  const formatLocalTime = (time: string) =>
    DateTime.fromISO(time, { zone: business.timeZone }).toISO({ suppressMilliseconds: true }) ?? time;
  // Accounting software recognizes a repeated import by this id. Entries are append-only, so it follows the content.
  const statementId = createHash('sha256')
    .update([account.id, from, to, statement.entryCount].join())
    .digest('hex')
    .slice(0, 32);
  const document = {
    '@xmlns': 'urn:iso:std:iso:20022:tech:xsd:camt.053.001.08',
    BkToCstmrStmt: {
      GrpHdr: { MsgId: randomBytes(16).toString('hex'), CreDtTm: createdAt },
      Stmt: {
        Id: statementId,
        CreDtTm: createdAt,
        FrToDt: { FrDtTm: formatLocalTime(`${from}T00:00:00`), ToDtTm: formatLocalTime(`${to}T23:59:59`) },
        Acct: { Id: { IBAN: account.iban }, Ccy: account.currency, Ownr: { Nm: splitText(business.name)?.[0] } },
        Bal: [buildBalance('OPBD', statement.opening, from), buildBalance('CLBD', statement.closing, to)],
      },
    },
  };
  return streamXml({ Document: document }, 'Stmt', buildEntries(statement.entries));
}
