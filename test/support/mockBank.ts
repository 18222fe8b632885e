import { createHmac, randomBytes } from 'node:crypto';
import { startMockHttpServer } from './mockHttpServer';

export function wrapPain002(content) {
  return `<?xml version="1.0" encoding="UTF-8"?>
<Document xmlns="urn:iso:std:iso:20022:tech:xsd:pain.002.001.10"><CstmrPmtStsRpt>
<GrpHdr><MsgId>REPORT-1</MsgId><CreDtTm>2027-01-04T09:00:00Z</CreDtTm></GrpHdr>${content}
</CstmrPmtStsRpt></Document>`;
}

function buildStatus(elementName, { status, reasonCode, reasonText } = {}) {
  const reason = `<Rsn><Cd>${reasonCode}</Cd></Rsn>${reasonText ? `<AddtlInf>${reasonText}</AddtlInf>` : ''}`;
  return (
    (status ? `<${elementName}>${status}</${elementName}>` : '') +
    (reasonCode ? `<StsRsnInf>${reason}</StsRsnInf>` : '')
  );
}

/** Each level is `{ status, reasonCode, reasonText }`. Levels below the last given one are omitted. */
export function buildPain002(paymentId, { group, paymentInformation, transaction }) {
  const identifier = paymentId.replaceAll('-', '');
  const transactionXml = transaction
    ? `<TxInfAndSts><OrgnlEndToEndId>${identifier}</OrgnlEndToEndId>${buildStatus('TxSts', transaction)}
       <AcctSvcrRef>BANK-${identifier.slice(0, 8)}</AcctSvcrRef></TxInfAndSts>`
    : '';
  const paymentInformationXml = `<OrgnlPmtInfAndSts><OrgnlPmtInfId>${identifier}</OrgnlPmtInfId>
    ${buildStatus('PmtInfSts', paymentInformation)}${transactionXml}</OrgnlPmtInfAndSts>`;
  return wrapPain002(`<OrgnlGrpInfAndSts><OrgnlMsgId>${identifier}</OrgnlMsgId>
    <OrgnlMsgNmId>pain.001.001.09</OrgnlMsgNmId>${buildStatus('GrpSts', group)}</OrgnlGrpInfAndSts>
    ${paymentInformation || transaction ? paymentInformationXml : ''}`);
}

export function signCallback(body, secret, time = new Date()) {
  const timestamp = String(Math.floor(time.getTime() / 1000));
  return {
    'x-timestamp': timestamp,
    'x-signature': createHmac('sha256', secret).update(`${timestamp}.${body}`).digest('hex'),
  };
}

/**
 * The bank side of docs/bank-api.md. `payments` maps each idempotency key to
 * `{ xml, submissionCount, transaction }`. A new payment gets `initialStatus`; "ACSC" executes it at once.
 */
export async function startMockBank({ initialStatus = 'ACTC' } = {}) {
  const apiKey = randomBytes(16).toString('hex');
  const callbackSecret = randomBytes(32).toString('hex');
  const payments = new Map();

  function reportStatus(status, identifier) {
    if (!payments.has(identifier)) return { status: 404 };
    return {
      status,
      headers: { 'content-type': 'application/xml' },
      body: buildPain002(identifier, payments.get(identifier)),
    };
  }

  const server = await startMockHttpServer(({ method, path, headers, body }) => {
    if (headers.authorization !== `Bearer ${apiKey}`) return { status: 401 };
    if (method === 'GET') return reportStatus(200, /^\/payments\/(\w+)\/status$/.exec(path)?.[1]);
    const identifier = headers['idempotency-key'];
    if (path !== '/payments' || !body.includes(`<EndToEndId>${identifier}</EndToEndId>`)) return { status: 400 };
    const payment = payments.get(identifier) ?? {
      xml: body,
      submissionCount: 0,
      transaction: { status: initialStatus },
    };
    payments.set(identifier, payment);
    payment.submissionCount++;
    return payment.xml === body ? reportStatus(202, identifier) : { status: 409 };
  });

  return {
    ...server,
    apiKey,
    callbackSecret,
    payments,
    findPayment: (paymentId) => payments.get(paymentId.replaceAll('-', '')),
    /** Sets the status of a payment and posts it to the server at `serverUrl`. Returns the HTTP status. */
    async sendCallback(serverUrl, paymentId, transaction = { status: 'ACSC' }) {
      Object.assign(payments.get(paymentId.replaceAll('-', '')), { transaction });
      const body = buildPain002(paymentId, { transaction });
      const headers = { 'content-type': 'application/xml', ...signCallback(body, callbackSecret) };
      const response = await fetch(`${serverUrl}/bank/payment-status`, { method: 'POST', headers, body });
      await response.arrayBuffer();
      return response.status;
    },
  };
}
