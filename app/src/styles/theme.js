export const colors = {
  accent: '#FD501E',
  // White on the accent is only 3.3:1, so text and the fill behind text use darker stops.
  accentStrong: '#D13C16',
  accentDeep: '#B93310',
  accentTint: '#FFEDE8',
  navy: '#001233',
  navyLight: '#002A5C',
  white: '#FFFFFF',
  black: '#000000',
  surface: '#FCFCFD',
  panel: '#F8FAFC',
  chip: '#F1F3F6',
  border: '#E5E7EB',
  text: '#1F2937',
  label: '#374151',
  muted: '#5F6774',
  ahead: '#64748B',
  error: '#EF4444',
  errorText: '#B91C1C',
  success: '#047857',
  marked: '#FDE68A',
  glass: 'rgba(255, 255, 255, 0.14)',
  glassBorder: 'rgba(255, 255, 255, 0.45)',
  scrim: 'rgba(0, 18, 51, 0.6)',
};

export const tones = {
  accent: { ink: colors.accentDeep, fill: colors.accentTint, icon: 'schedule' },
  info: { ink: colors.label, fill: colors.chip, icon: 'info-outline' },
  success: { ink: colors.success, fill: '#E7F8F1', icon: 'check-circle' },
  warning: { ink: '#92400E', fill: '#FEF3C7', icon: 'warning-amber' },
  error: { ink: colors.errorText, fill: '#FEE2E2', icon: 'error-outline' },
};

export const gradients = {
  flow: {
    // It stops short of the accent, which keeps white text above 4.5:1 everywhere.
    colors: [colors.navy, colors.navyLight, '#93402F'],
    start: { x: 0.2, y: 0 },
    end: { x: 0.8, y: 1 },
    locations: [0, 0.5, 1],
  },
  button: {
    colors: [colors.accentDeep, colors.accentStrong],
    start: { x: 0, y: 0 },
    end: { x: 0.7, y: 1 },
  },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };
export const radius = { field: 12, button: 16, card: 20, header: 32, round: 999 };
export const TARGET = 44;
export const CONTENT_WIDTH = 560;

export const shadows = {
  card: '0px 6px 18px rgba(15, 23, 42, 0.09)',
  raised: '0px 2px 6px rgba(15, 23, 42, 0.16)',
};

export const type = {
  display: { size: 32, weight: 'bold' },
  hero: { size: 28, weight: 'bold' },
  heading: { size: 18, weight: 'bold' },
  strong: { size: 16, weight: 'semibold' },
  body: { size: 16, weight: 'regular' },
  label: { size: 14, weight: 'semibold', color: colors.label },
  value: { size: 14, weight: 'semibold' },
  small: { size: 14, weight: 'regular', color: colors.muted },
  tiny: { size: 12, weight: 'semibold', color: colors.muted },
  code: { size: 16, weight: 'code' },
};
