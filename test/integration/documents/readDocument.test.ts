import { deflateSync } from 'node:zlib';
import { MAX_DOCUMENT_BYTES } from '@bank/contract';
import { readInvoiceDocument } from '@bank/server/features/supplierFeed/documents/readDocument';
import { toStatedValues } from '@bank/server/features/supplierFeed/documents/statedValues';
import { PDFName } from '@cantoo/pdf-lib';
import { describe, expect, test } from 'vitest';
import { buildCii, buildPdf, buildUbl } from '../../factories/documents';

async function readValues(content) {
  return toStatedValues(await readInvoiceDocument(Buffer.from(content)));
}

function expectFormatError(content, message) {
  return expect(readValues(content)).rejects.toMatchObject({
    name: 'FormatError',
    message: expect.stringMatching(message),
  });
}

describe.each([
  ['UBL', buildUbl],
  ['CII', buildCii],
])('%s', (_syntax, buildDocument) => {
  test('returns stated values in their lexical form, even when they do not add up', async () => {
    const values = {
      dueDate: '2027-02-03',
      net: '100',
      vat: '19.0',
      prepaid: '-0.00',
      rounding: '.5',
      payable: '140.01',
    };
    expect(await readValues(buildDocument({ ...values, gross: '+119.00' }))).toEqual({
      ...values,
      documentType: 'invoice',
      typeCode: '380',
      number: 'R-2027-001',
      issueDate: '2027-01-04',
      currency: 'EUR',
      gross: '119.00',
      lineCount: 1,
      earlyPaymentTerms: [],
    });
  });

  test.each([
    ['a byte order mark', (xml) => `\ufeff${xml}`],
    ['CRLF and a leading empty line', (xml) => `\n${xml}`.replaceAll('\n', '\r\n')],
    ['other prefixes', (xml) => xml.replace(/(<\/?|xmlns:)([abmu])(?=[:=])/g, '$1ns$2')],
    ['CDATA', (xml) => xml.replace('R-2027-001', 'R-<![CDATA[2027]]>-001')],
    ['character references', (xml) => xml.replaceAll('119.00', '&#49;19&#x2e;00')],
    [
      'comments and instructions in a value',
      (xml) => xml.replaceAll('119.00', '\n 11<!-- <!DOCTYPE %PDF- -->9<?a b?>.00 '),
    ],
    [
      'a Peppol envelope',
      (xml) =>
        `<StandardBusinessDocument><StandardBusinessDocumentHeader/>${xml.replace(/<\?.*\?>/, '')}</StandardBusinessDocument>`,
    ],
  ])('reads the same values with %s', async (_name, rewriteXml) => {
    expect(await readValues(rewriteXml(buildDocument()))).toEqual(await readValues(buildDocument()));
  });

  test('takes the tax total in the document currency', async () => {
    const xml = buildDocument().replace(/<(b:TaxAmount|m:TaxTotalAmount) /, '<$1 currencyID="PLN">84.48</$1>$&');
    expect((await readValues(xml)).vat).toBe('19.00');
  });

  test.each([
    [{ payable: '119,00' }, /PayableAmount at line \d+: expected a decimal .* received "119,00"/],
    [{ payable: '1e3' }, /PayableAmount .* received "1e3"/],
    [{ payable: null }, /PayableAmount is missing/],
    [{ number: ' ' }, /\/ID is missing/],
    [{ issueDate: '2027-02-30' }, /IssueDate.* received "2027-?02-?30"/],
    [{ dueDate: '01/02/2027' }, /DueDate.* received "01\/02\/2027"/],
  ])('names the field and value of %j', (overrides, message) => expectFormatError(buildDocument(overrides), message));

  test('refuses two payable amounts, and one in another currency', async () => {
    const pattern = /<(b:PayableAmount|m:DuePayableAmount)[^>]*>/;
    await expectFormatError(
      buildDocument().replace(pattern, '<$1>1.00</$1>$&'),
      /other than "1.00" but received "119.00"/,
    );
    await expectFormatError(buildDocument().replace(pattern, '<$1 currencyID="USD">'), /@currencyID .* received "USD"/);
  });
});

test.each(['2027-01-04Z', '2027-01-04+14:00', '2027-01-04-11:00', '2027-01-04T23:30:00-03:00'])(
  'the zone of %s does not shift the date',
  async (issueDate) => {
    expect((await readValues(buildUbl({ issueDate }))).issueDate).toBe('2027-01-04');
  },
);

test.each([
  ['an empty file', () => '', /not well-formed/],
  ['a truncated file', () => buildUbl().slice(0, -20), /not well-formed at \d+:\d+/],
  ['another root element', () => '<Order xmlns="urn:order"/>', /root element "Order" in namespace "urn:order"/],
  ['ZUGFeRD 1', () => '<CrossIndustryDocument xmlns="urn:ferd:CrossIndustryDocument:invoice:1p0"/>', /ZUGFeRD 1/],
  ['Latin-1', () => Buffer.from(buildUbl({ number: 'Ü-1' }), 'latin1'), /UTF-8/],
  ['a DTD', () => buildUbl().replace('?>', '?><!DOCTYPE Invoice [<!ENTITY a "b">]>'), /DTD/],
  ['deep nesting', () => '<a>'.repeat(100_000), /deeper than 64 levels/],
  ['too many elements', () => `<a>${'<b/>'.repeat(1_100_000)}</a>`, /more than \d+ elements/],
  ['excessive payment terms', () => buildCii({ termsText: 'x'.repeat(20_001) }), /Description has 20001 characters/],
  ['more than 20 MB', () => Buffer.alloc(MAX_DOCUMENT_BYTES + 1), /limit is 20 MB/],
])('refuses %s', (_name, buildContent, message) => expectFormatError(buildContent(), message));

describe('Factur-X', () => {
  test.each(['factur-x.xml', 'ZUGFeRD-invoice.xml', 'xrechnung.xml'])('reads the attachment %s', async (fileName) => {
    const pdf = await buildPdf({ 'a.xml': buildCii({ number: 'OTHER' }), [fileName]: buildCii() });
    expect(await readValues(pdf)).toEqual(await readValues(buildCii()));
  });

  test('finds the attachment in a nested and cyclic name tree', async () => {
    const pdf = await buildPdf({ 'factur-x.xml': buildCii() }, ({ catalog, context }) => {
      const names = catalog.lookup(PDFName.of('Names'));
      const rootReference = context.nextRef();
      context.assign(rootReference, context.obj({ Kids: [rootReference, names.get(PDFName.of('EmbeddedFiles'))] }));
      names.set(PDFName.of('EmbeddedFiles'), rootReference);
      catalog.delete(PDFName.of('AF'));
    });
    expect((await readValues(pdf)).number).toBe('R-2027-001');
  });

  test('refuses a plain, truncated or encrypted PDF', async () => {
    const attachments = { 'factur-x.xml': buildCii() };
    await expectFormatError(await buildPdf(), /none of the attachments/);
    await expectFormatError((await buildPdf(attachments)).subarray(0, 300), /^PDF is/);
    await expectFormatError(await buildPdf(attachments, (pdf) => pdf.encrypt({ userPassword: 'a' })), /encrypted/);
  });

  test('a PDF that exhausts the parser is refused, and the one queued behind it is read', async () => {
    const damagedPdf =
      '%PDF-1.7\n1 0 obj\n<< /Type /XRef /Size 2000000000 /W [1 1 1] /Length 3 >>\nstream\nabc\nendstream\nendobj\n';
    const validPdf = await buildPdf({ 'factur-x.xml': buildCii() });
    const [, values] = await Promise.all([expectFormatError(damagedPdf, /takes more than/), readValues(validPdf)]);
    expect(values.number).toBe('R-2027-001');
  });

  test('refuses an attachment or object stream that inflates past the limit', async () => {
    const compressed = deflateSync(Buffer.alloc(MAX_DOCUMENT_BYTES + 1, ' '));
    const buildFile = (type) =>
      Buffer.concat([
        Buffer.from(
          `%PDF-1.7\n1 0 obj\n<< /Type /${type} /N 0 /First 0 /Filter /FlateDecode /Length ${compressed.length} >>\nstream\n`,
        ),
        compressed,
        Buffer.from(
          '\nendstream\nendobj\n2 0 obj\n<< /Type /Catalog /AF [<< /F (factur-x.xml) /EF << /F 1 0 R >> >>] >>\nendobj\n',
        ),
      ]);
    await expectFormatError(buildFile('EmbeddedFile'), /inflates to more than/);
    await expectFormatError(buildFile('ObjStm'), /inflates to more than/);
  });
});
