import type { XmlElement } from './parseXml';

/** Returns the descendants at `path`, a list of local names separated by "/", in document order. */
export function findElements(parent: XmlElement | undefined, path: string): XmlElement[] {
  let matches = parent ? [parent] : [];
  for (const name of path.split('/')) {
    const parents = matches;
    matches = [];
    for (const { children } of parents) for (const child of children) if (child.name === name) matches.push(child);
  }
  return matches;
}

export function findElement(parent: XmlElement | undefined, path: string): XmlElement | undefined {
  return findElements(parent, path)[0];
}

/** Returns the non-empty texts at `path`. */
export function findTexts(parent: XmlElement | undefined, path: string): string[] {
  return findElements(parent, path)
    .map(({ text }) => text)
    .filter((text) => text !== '');
}

export function findText(parent: XmlElement | undefined, path: string): string | null {
  return findTexts(parent, path)[0] ?? null;
}
