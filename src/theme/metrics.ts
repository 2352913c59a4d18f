export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
};
export const radii = { tile: 12, control: 14, card: 16, sheet: 24, pill: 999 };
export const sizes = { control: 52, touchTarget: 44, tile: 40 };
export const shadows = {
  card: '0 1px 2px rgba(15, 23, 42, 0.06)',
  floating: '0 2px 10px rgba(15, 23, 42, 0.18)',
};
export const PRESSED_OPACITY = 0.7;
