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
  weight: 'regular' | 'semibold';
  size: number;
  lineHeight: number;
  color: string;
}

const body: TextStyle = { weight: 'regular', size: 9, lineHeight: 13, color: COLORS.text };
const strong: TextStyle = { ...body, weight: 'semibold' };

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

export interface StyledText {
  text: string;
  style: TextStyle;
}
