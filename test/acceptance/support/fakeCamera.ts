import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import QRCode from 'qrcode';

const WIDTH = 640;
const HEIGHT = 480;
const CODE_SIZE = 280;
const WHITE = 255;

/** Encodes one grey frame as a YUV4MPEG2 video, which Chromium plays in a loop. */
function encodeVideo(lumaPlane) {
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  return Buffer.concat([header, lumaPlane, Buffer.alloc((WIDTH * HEIGHT) / 2, 128)]);
}

/** Runs in the browser, which decodes the PNG. */
async function decodeGreyPixels({ pngBase64, size }) {
  const image = await createImageBitmap(new Blob([Uint8Array.from(atob(pngBase64), (byte) => byte.charCodeAt(0))]));
  const context = new OffscreenCanvas(size, size).getContext('2d');
  context.drawImage(image, 0, 0, size, size);
  return context
    .getImageData(0, 0, size, size)
    .data.filter((_, index) => index % 4 === 1)
    .join();
}

export function createFakeCamera() {
  const directory = mkdtempSync(path.join(tmpdir(), 'fake-camera-'));
  const videoPath = path.join(directory, 'camera.y4m');
  writeFileSync(videoPath, encodeVideo(Buffer.alloc(WIDTH * HEIGHT, WHITE)));

  function showSquare(getLuma) {
    const lumaPlane = Buffer.alloc(WIDTH * HEIGHT, WHITE);
    const startOffset = ((HEIGHT - CODE_SIZE) / 2) * WIDTH + (WIDTH - CODE_SIZE) / 2;
    for (let y = 0; y < CODE_SIZE; y += 1) {
      for (let x = 0; x < CODE_SIZE; x += 1) lumaPlane[startOffset + y * WIDTH + x] = getLuma(x, y);
    }
    // Chromium keeps the file open while it streams, so it must not be truncated.
    writeFileSync(videoPath, encodeVideo(lumaPlane), { flag: 'r+' });
  }

  return {
    chromiumArguments: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${videoPath}`],
    showQrCode(payload) {
      const { modules } = QRCode.create(payload);
      const toModuleIndex = (pixelIndex) => Math.floor((pixelIndex * modules.size) / CODE_SIZE);
      showSquare((x, y) => (modules.get(toModuleIndex(y), toModuleIndex(x)) ? 0 : WHITE));
    },
    /** Shows the rendered pixels of a square element, such as the QR code on a desktop page. */
    async showElement(locator) {
      const pngBase64 = (await locator.screenshot({ caret: 'initial' })).toString('base64');
      const pixels = (await locator.page().evaluate(decodeGreyPixels, { pngBase64, size: CODE_SIZE })).split(',');
      showSquare((x, y) => Number(pixels[y * CODE_SIZE + x]));
    },
    clearImage: () => showSquare(() => WHITE),
    close: () => rmSync(directory, { recursive: true }),
  };
}
