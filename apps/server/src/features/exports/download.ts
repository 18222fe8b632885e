import type { Readable } from 'node:stream';

const MEDIA_TYPES = { pdf: 'application/pdf', csv: 'text/csv; charset=utf-8', xml: 'application/xml' };
/** In code points. File systems allow 255 bytes, and a code point takes up to four. */
const MAX_STEM_LENGTH = 60;

/** The file name keeps only letters, digits and hyphens, because it may contain a supplier's text. */
export function createDownload(
  nameParts: readonly string[],
  extension: keyof typeof MEDIA_TYPES,
  body: Readable | Buffer,
) {
  const words =
    nameParts
      .join(' ')
      .normalize()
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  const fileName = `${Array.from(words.join('-')).slice(0, MAX_STEM_LENGTH).join('')}.${extension}`;
  const asciiFileName = fileName
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/[^\w.-]/gu, '_');
  return {
    headers: {
      'content-type': MEDIA_TYPES[extension],
      'content-disposition': `attachment; filename="${asciiFileName}"; filename*=UTF-8''${encodeURIComponent(fileName)}`,
    },
    body,
  };
}
