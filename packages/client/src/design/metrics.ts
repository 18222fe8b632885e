export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { control: 6, field: 12, panel: 16, pill: 999 } as const;

export const sizes = { touchTarget: 48, tableRow: 40, icon: 20, largeIcon: 24 } as const;

export const typography = {
  figure: { fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  title: { fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  body: { fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  secondary: { fontSize: 14, lineHeight: 20, letterSpacing: 0 },
  caption: { fontSize: 12, lineHeight: 16, letterSpacing: 0 },
} as const;
export type TextVariant = keyof typeof typography;
