export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
} as const;

export const radius = { sm: 8, md: 12, lg: 16, sheet: 24, full: 999 } as const;

export const sizes = {
  touchTarget: 44,
  control: 52,
  rowLeading: 40,
  accentBorder: 4,
} as const;
