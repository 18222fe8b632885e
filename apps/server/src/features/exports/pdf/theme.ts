import { createRequire } from 'node:module';

// Lengths are in points. The page is A4.
export const PAGE = { left: 48, width: 499, top: 52, bottom: 778, footerTop: 798 };
export const SECTION_GAP = 20;

export const COLORS = {
  text: '#121417',
  textMuted: '#565D66',
  panel: '#F3F4F5',
  divider: '#DFE2E5',
  positive: '#0B6B3A',
  danger: '#B3261E',
};

export interface TextStyle {
  weight: '400Regular' | '600SemiBold';
  size: number;
  lineHeight: number;
  color: string;
}

const body: TextStyle = { weight: '400Regular', size: 9, lineHeight: 13, color: COLORS.text };
const strong: TextStyle = { ...body, weight: '600SemiBold' };

export const STYLES = {
  body,
  strong,
  caption: { ...body, size: 8, color: COLORS.textMuted },
  positive: { ...body, color: COLORS.positive },
  danger: { ...strong, color: COLORS.danger },
  subtitle: { ...body, size: 12, lineHeight: 17, color: COLORS.textMuted },
  figure: { ...strong, size: 13, lineHeight: 18 },
  title: { ...strong, size: 24, lineHeight: 32 },
} satisfies Record<string, TextStyle>;

export function resolveFontPath(weight: TextStyle['weight']): string {
  return createRequire(import.meta.url).resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`);
}
