import path from 'node:path';
import { colorSchemes } from '@bank/client/design';
import { chromium } from '@playwright/test';
import { BRAND_MARK } from '../apps/mobile/src/features/session/brandMarkShape';
import { findChromiumPath } from './findChromiumPath';

const IMAGE_SIZE = 1024;
const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../apps/mobile/assets');
const { light, dark } = colorSchemes;
const { gridSize, cornerRadius } = BRAND_MARK;

function buildSvg({ fill = 'none', stroke = light.onAccent, radius = 0, margin = 0 }): string {
  const extent = gridSize + 2 * margin;
  return `<svg viewBox="${-margin} ${-margin} ${extent} ${extent}" style="position: fixed; inset: 0">
    <rect width="${gridSize}" height="${gridSize}" rx="${radius}" fill="${fill}" />
    <path d="${BRAND_MARK.path}" stroke="${stroke}" stroke-width="${BRAND_MARK.strokeWidth}" stroke-linecap="round" />
  </svg>`;
}

const images = {
  'icon.png': buildSvg({ fill: light.accent }),
  // Android shows only the central two thirds of an adaptive icon.
  'adaptive-icon.png': buildSvg({ margin: gridSize / 4 }),
  'splash-light.png': buildSvg({ fill: light.accent, radius: cornerRadius }),
  'splash-dark.png': buildSvg({ fill: dark.accent, stroke: dark.onAccent, radius: cornerRadius }),
};

const browser = await chromium.launch({ executablePath: findChromiumPath() });
const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
for (const [fileName, svg] of Object.entries(images)) {
  await page.setContent(svg);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
}
await browser.close();
