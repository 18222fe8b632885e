import { SaxesParser } from 'saxes';
import { FormatError } from '../errors/formatError';

const MAX_DEPTH = 64;
/** Elements plus attributes. It bounds the memory of the tree. */
const MAX_NODE_COUNT = 1_000_000;
const MAX_MESSAGE_LENGTH = 200;

export interface XmlElement {
  /** The local name, without a prefix. */
  name: string;
  namespace: string;
  attributes: Partial<Record<string, string>>;
  children: XmlElement[];
  /** The element's own text and CDATA sections, trimmed. */
  text: string;
  lineNumber: number;
}

function decodeUtf8(content: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(content);
  } catch {
    throw new FormatError('content is not XML encoded in UTF-8');
  }
}

/** Returns the root element. Throws `FormatError` for malformed XML, a DTD or an excessive tree. */
export function parseXml(content: Uint8Array | string): XmlElement {
  const parser = new SaxesParser({ xmlns: true });
  const roots: XmlElement[] = [];
  const ancestors: XmlElement[] = [];
  let nodeCount = 0;

  function countNode(): void {
    if (++nodeCount > MAX_NODE_COUNT) {
      throw new FormatError(`XML has more than ${MAX_NODE_COUNT} elements and attributes`);
    }
  }
  function appendText(text: string): void {
    const element = ancestors.at(-1);
    if (element) element.text += text;
  }

  // Keep to six handlers: a seventh puts the parser into V8's dictionary mode, which is several times slower.
  parser.on('doctype', () => {
    throw new FormatError('XML contains a DTD (<!DOCTYPE>), which is not allowed');
  });
  parser.on('attribute', countNode);
  parser.on('opentag', (tag) => {
    countNode();
    if (ancestors.length === MAX_DEPTH) {
      throw new FormatError(`XML is nested deeper than ${MAX_DEPTH} levels at line ${parser.line}`);
    }
    const attributes: XmlElement['attributes'] = {};
    for (const name in tag.attributes) attributes[name] = tag.attributes[name]?.value.trim();
    const element = {
      name: tag.local,
      namespace: tag.uri,
      attributes,
      children: [],
      text: '',
      lineNumber: parser.line,
    };
    (ancestors.at(-1)?.children ?? roots).push(element);
    ancestors.push(element);
  });
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('closetag', () => {
    const element = ancestors.pop();
    if (element) element.text = element.text.trim();
  });

  try {
    // Templates often emit white space before the XML declaration.
    parser.write((typeof content === 'string' ? content : decodeUtf8(content)).trimStart()).close();
  } catch (error) {
    if (error instanceof FormatError || !(error instanceof Error)) throw error;
    throw new FormatError(`XML is not well-formed at ${error.message.slice(0, MAX_MESSAGE_LENGTH)}`);
  }
  const [root] = roots;
  if (!root) throw new FormatError('XML has no root element');
  return root;
}
