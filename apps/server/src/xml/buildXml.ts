import XmlBuilder from 'fast-xml-builder';

/**
 * Keys are element names in document order; "@name" is an attribute and "#text" the text beside attributes.
 * An array repeats its element, and an undefined value omits it.
 */
export interface XmlContent {
  [name: string]: string | number | XmlContent | readonly (string | XmlContent)[] | undefined;
}

const DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';
// XML 1.0 cannot represent these characters, not even as references.
const FORBIDDEN_CHARACTERS = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

const builder = new XmlBuilder({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  suppressBooleanAttributes: false,
  format: true,
});

function buildFragment(content: XmlContent): string {
  return builder.build(content).replace(FORBIDDEN_CHARACTERS, ' ');
}

export function buildXml(document: XmlContent): string {
  return DECLARATION + buildFragment(document);
}

/** Serializes `document`, appending `children` to its last element named `parentName`. */
export async function* streamXml(
  document: XmlContent,
  parentName: string,
  children: AsyncIterable<XmlContent>,
): AsyncGenerator<string> {
  const text = buildXml(document);
  const insertionIndex = text.lastIndexOf(`</${parentName}>`);
  yield text.slice(0, insertionIndex);
  for await (const child of children) yield buildFragment(child);
  yield text.slice(insertionIndex);
}
