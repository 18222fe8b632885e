import { paymentIdSchema } from '@bank/contract';
import * as v from 'valibot';
import { toFailureCode } from '../../features/bankFeed/reasonCodes';
import { FormatError } from '../../errors/formatError';
import type { ProcessorResult, ProcessorUpdate } from '../../ports/paymentProcessor';
import { findElement, findElements, findText, findTexts } from '../../xml/findElements';
import { parseXml, type XmlElement } from '../../xml/parseXml';

const EXECUTED_STATUSES = new Set(['ACSC', 'ACCC']);
const DUPLICATE_REASON = /^(AM05|DUPL|DU0[1-5])$/;
const IDENTIFIER_NAMES = ['OrgnlEndToEndId', 'OrgnlInstrId', 'OrgnlPmtInfId', 'OrgnlMsgId'];
const MAX_DETAIL_LENGTH = 500;

interface StatusEntry {
  /** The identifiers of the original message, most specific first. */
  identifiers: string[];
  result: ProcessorResult;
}

function collectTexts(levels: XmlElement[], paths: string[]): string[] {
  return levels.flatMap((level) => paths.flatMap((path) => findTexts(level, path)));
}

/** `levels` runs from the most specific element to the group, so the first status overrides the others. */
function readResult(levels: XmlElement[]): ProcessorResult {
  const [status = ''] = collectTexts(levels, ['TxSts', 'PmtInfSts', 'GrpSts']);
  const processorRef = findText(levels[0], 'AcctSvcrRef') ?? findText(levels[0], 'ClrSysRef');
  if (EXECUTED_STATUSES.has(status)) return { status: 'executed', processorRef };

  const reasonCodes = collectTexts(levels, ['StsRsnInf/Rsn/Cd', 'StsRsnInf/Rsn/Prtry']).map((code) =>
    code.toUpperCase(),
  );
  // When the bank rejects a duplicate, the original may still settle.
  if (status !== 'RJCT' || reasonCodes.some((code) => DUPLICATE_REASON.test(code)))
    return { status: 'processing', processorRef };
  const detail = [...new Set(collectTexts(levels, ['StsRsnInf/AddtlInf']))].join(' ');
  return {
    status: 'failed',
    processorRef,
    failureCode: reasonCodes.map((code) => toFailureCode(code)).find((code) => code !== 'refused') ?? 'refused',
    failureDetail: Array.from(detail).slice(0, MAX_DETAIL_LENGTH).join('') || null,
  };
}

/** Reads a pain.002 message of any version: one entry per transaction, or per level that lists nothing below it. */
export function readStatusEntries(content: Buffer): StatusEntry[] {
  const report = findElement(parseXml(content), 'CstmrPmtStsRpt');
  const group = findElement(report, 'OrgnlGrpInfAndSts');
  if (!group) throw new FormatError('XML is not a pain.002 message: CstmrPmtStsRpt/OrgnlGrpInfAndSts is missing');
  const branches = findElements(report, 'OrgnlPmtInfAndSts').flatMap((paymentInformation) => {
    const transactions = findElements(paymentInformation, 'TxInfAndSts');
    const parents = [paymentInformation, group];
    return transactions.length > 0 ? transactions.map((transaction) => [transaction, ...parents]) : [parents];
  });
  return (branches.length > 0 ? branches : [[group]]).map((levels) => ({
    identifiers: collectTexts(levels, IDENTIFIER_NAMES).filter((identifier) => identifier !== 'NOTPROVIDED'),
    result: readResult(levels),
  }));
}

/** Returns one update per payment. An entry whose most specific identifier is not a payment id is ignored. */
export function readPain002(content: Buffer): ProcessorUpdate[] {
  const results = new Map<string, ProcessorResult>();
  for (const { identifiers, result } of readStatusEntries(content)) {
    const { success, output: paymentId } = v.safeParse(paymentIdSchema, identifiers[0]);
    if (!success) continue;
    const previousStatus = results.get(paymentId)?.status ?? 'processing';
    if (previousStatus === 'processing') results.set(paymentId, result);
    else if (result.status !== 'processing' && result.status !== previousStatus)
      throw new FormatError(`pain.002 reports paymentId ${paymentId} as both executed and rejected`);
  }
  return Array.from(results, ([paymentId, result]) => ({ paymentId, result }));
}
