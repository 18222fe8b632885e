import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToUtf8, createView, managedNonce, utf8ToBytes } from '@noble/ciphers/utils.js';
import { waitForDelay } from '../session';
import type { StorageAdapters } from './adapters';

const LENGTH_PREFIX_BYTES = 4;
const TIME_SLICE_MS = 8;

/** Like `items.map`, but yields to the event loop between time slices, so that input and rendering continue. */
async function mapInTimeSlices<Item, Result>(items: Item[], mapItem: (item: Item) => Result): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStart = Date.now();
  for (const item of items) {
    if (Date.now() - sliceStart > TIME_SLICE_MS) {
      await waitForDelay(0);
      sliceStart = Date.now();
    }
    results.push(mapItem(item));
  }
  return results;
}

function joinFrames(frames: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const content = new Uint8Array(frames.reduce((total, frame) => total + LENGTH_PREFIX_BYTES + frame.length, 0));
  const view = createView(content);
  let offset = 0;
  for (const frame of frames) {
    view.setUint32(offset, frame.length);
    content.set(frame, offset + LENGTH_PREFIX_BYTES);
    offset += LENGTH_PREFIX_BYTES + frame.length;
  }
  return content;
}

function splitFrames(content: Uint8Array): Uint8Array[] {
  const view = createView(content);
  const frames: Uint8Array[] = [];
  let offset = 0;
  while (offset < content.length) {
    const start = offset + LENGTH_PREFIX_BYTES;
    offset = start + view.getUint32(offset);
    frames.push(content.subarray(start, offset));
  }
  return frames;
}

/**
 * Encrypts each record as its own length-prefixed frame. Records are immutable, so a frame is reused for as long as
 * its object lives: appending a page to a long list encrypts only that page.
 */
export function createRecordCipher(key: Uint8Array, getRandomBytes: StorageAdapters['getRandomBytes']) {
  const cipher = managedNonce(xchacha20poly1305, () => getRandomBytes(xchacha20poly1305.nonceLength))(key);
  const framesByRecord = new WeakMap<object, Uint8Array>();

  function encryptRecord(record: object): Uint8Array {
    const frame = framesByRecord.get(record) ?? cipher.encrypt(utf8ToBytes(JSON.stringify(record)));
    framesByRecord.set(record, frame);
    return frame;
  }

  function decryptFrame(frame: Uint8Array): object {
    const record = JSON.parse(bytesToUtf8(cipher.decrypt(frame))) as object;
    framesByRecord.set(record, frame);
    return record;
  }

  return {
    encryptRecords: async (records: object[]) => joinFrames(await mapInTimeSlices(records, encryptRecord)),
    decryptRecords: async (content: Uint8Array) => mapInTimeSlices(splitFrames(content), decryptFrame),
  };
}
