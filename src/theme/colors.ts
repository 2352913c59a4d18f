/** The same in both themes: filled buttons, emergency headers and what is drawn on them. */
const FIXED_COLORS = {
  primary: '#2563EB',
  danger: '#DC2626',
  success: '#15803D',
  onFill: '#FFFFFF',
  onFillSecondary: '#CBD5F5',
  onFillOverlay: 'rgba(255, 255, 255, 0.16)',
  onLightFill: '#0F172A',
  alertUndelivered: '#FBBF24',
  alertSent: '#B91C1C',
  alertAcknowledged: '#166534',
  liveIndicator: '#4ADE80',
  cameraBackground: '#0B1220',
  flagOutline: 'rgba(100, 116, 139, 0.3)',
  transparent: 'transparent',
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#F1F5F9',
  surface: '#FFFFFF',
  border: '#E2E8F0',
  controlBorder: '#8593A8',
  text: '#0F172A',
  textSecondary: '#55657B',
  scrim: 'rgba(15, 23, 42, 0.64)',
  header: '#1E3A8A',
  link: '#2563EB',
  dangerText: '#B91C1C',
  warningText: '#9A3412',
  successText: '#166534',
  infoText: '#1D4ED8',
  infoTile: '#DBEAFE',
  dangerTile: '#FEE2E2',
  warningTile: '#FFEDD5',
  successTile: '#DCFCE7',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...FIXED_COLORS,
  background: '#0F172A',
  surface: '#1E293B',
  border: '#334155',
  controlBorder: '#64748B',
  text: '#F8FAFC',
  textSecondary: '#A3B1C6',
  scrim: 'rgba(0, 0, 0, 0.72)',
  header: '#172554',
  link: '#60A5FA',
  dangerText: '#FCA5A5',
  warningText: '#FDBA74',
  successText: '#4ADE80',
  infoText: '#93C5FD',
  infoTile: '#1E3A8A',
  dangerTile: '#5F1D24',
  warningTile: '#57290F',
  successTile: '#14452B',
};

/** A meaning, with a tinted background and a foreground that is readable on it. */
export const TONES = {
  info: { background: 'infoTile', foreground: 'infoText' },
  success: { background: 'successTile', foreground: 'successText' },
  warning: { background: 'warningTile', foreground: 'warningText' },
  danger: { background: 'dangerTile', foreground: 'dangerText' },
  neutral: { background: 'border', foreground: 'textSecondary' },
} as const;

export type Tone = keyof typeof TONES;
