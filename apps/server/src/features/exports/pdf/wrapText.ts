// A no-break space, as in a formatted amount, is not a break opportunity.
const WORD_PATTERN = /[^ ]+ */g;

/** Breaks `text` into lines of at most `maxWidth`, between words where possible. */
export function wrapText(text: string, maxWidth: number, measureText: (text: string) => number): string[] {
  const lines: string[] = [];
  for (const paragraph of text.normalize().split(/[\r\n]+/)) {
    let line = '';
    let lineWidth = 0;
    const words = paragraph.replace(/\p{Cc}/gu, ' ').match(WORD_PATTERN) ?? [];
    for (const part of words.flatMap((word) => (measureText(word.trimEnd()) > maxWidth ? Array.from(word) : word))) {
      if (line !== '' && part !== ' ' && lineWidth + measureText(part.trimEnd()) > maxWidth) {
        lines.push(line.trimEnd());
        line = '';
        lineWidth = 0;
      }
      line += part;
      lineWidth += measureText(part);
    }
    if (line !== '') lines.push(line.trimEnd());
  }
  return lines;
}
