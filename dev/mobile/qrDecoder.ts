import { prepareZXingModule } from 'barcode-detector/polyfill';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

/** By default, expo-camera's web decoder loads from a CDN. */
export function configureLocalQrDecoder(): void {
  prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });
}
