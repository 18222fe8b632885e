import { describe, expect, test } from 'vitest';
import { colorSchemes, toneColors } from './colors';

function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairs(foregrounds, surfaces) {
  return foregrounds.flatMap((foreground) => surfaces.map((surface) => ({ foreground, surface })));
}

test('calculateContrastRatio matches the WCAG reference values', () => {
  expect(calculateContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(calculateContrastRatio('#777777', '#FFFFFF')).toBeCloseTo(4.48);
});

describe.each(Object.entries(colorSchemes))('%s scheme', (_schemeName, colors) => {
  const tones = Object.values(toneColors);
  const textPairs = [
    ...listPairs(['text', 'textMuted', 'positive', 'warning', 'danger'], ['background', 'panel', 'panelPressed']),
    ...listPairs(['text', 'textMuted'], ['positiveSurface', 'warningSurface', 'dangerSurface']),
    ...tones,
    { foreground: 'onAccent', surface: 'accent' },
  ];
  const graphicPairs = listPairs(
    ['controlBorder', 'chartPrimary', 'chartSecondary', 'chartTertiary', 'chartWarning'],
    ['background', 'panel'],
  );

  test.each(textPairs)('$foreground text on $surface reaches 4.5:1', ({ foreground, surface }) => {
    expect(calculateContrastRatio(colors[foreground], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(graphicPairs)('$foreground graphics on $surface reach 3:1', ({ foreground, surface }) => {
    expect(calculateContrastRatio(colors[foreground], colors[surface])).toBeGreaterThanOrEqual(3);
  });
});
