const lightColors = {
  background: '#FFFFFF',
  panel: '#F3F4F5',
  panelPressed: '#E6E8EB',
  divider: '#DFE2E5',
  controlBorder: '#7C838B',
  text: '#121417',
  textMuted: '#565D66',
  accent: '#16191D',
  onAccent: '#FFFFFF',
  positive: '#0B6B3A',
  positiveSurface: '#DFF3E6',
  warning: '#7A4B00',
  warningSurface: '#FDEFD0',
  danger: '#B3261E',
  dangerSurface: '#FCE6E3',
  chartPrimary: '#0B6B3A',
  chartSecondary: '#3F9D6B',
  chartTertiary: '#16191D',
  chartWarning: '#BF7600',
  backdrop: '#12141773',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  background: '#0E1012',
  panel: '#1A1D21',
  panelPressed: '#272B30',
  divider: '#2E3338',
  controlBorder: '#767E87',
  text: '#F3F4F5',
  textMuted: '#A6ADB5',
  accent: '#F3F4F5',
  onAccent: '#121417',
  positive: '#63D397',
  positiveSurface: '#12301F',
  warning: '#F2C063',
  warningSurface: '#372A0E',
  danger: '#FF948A',
  dangerSurface: '#3D1916',
  chartPrimary: '#63D397',
  chartSecondary: '#2C8556',
  chartTertiary: '#F3F4F5',
  chartWarning: '#F2C063',
  backdrop: '#000000B3',
};

export const colorSchemes: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** "positive" is money saved or received, "warning" needs attention, "danger" is overdue or failed. */
export type Tone = 'neutral' | 'positive' | 'warning' | 'danger';

export const toneColors: Record<Tone, { foreground: ColorName; surface: ColorName }> = {
  neutral: { foreground: 'textMuted', surface: 'panelPressed' },
  positive: { foreground: 'positive', surface: 'positiveSurface' },
  warning: { foreground: 'warning', surface: 'warningSurface' },
  danger: { foreground: 'danger', surface: 'dangerSurface' },
};

export interface TonedLabel {
  label: string;
  tone: Tone;
}
