import { BRAND_COLORS, BRAND_TONES } from '@rovedesk/backend/domain/brand.js';

export const GUTTER = 16;
export const LIST_GAP = 10;
export const TOUCH_TARGET = 44;
export const READABLE_WIDTH = 720;
export const READABLE_LAYOUT = { width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center' };

export const TEXT_VARIANTS = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '800' },
  figure: { fontSize: 24, lineHeight: 30, fontWeight: '700', fontVariant: ['tabular-nums'] },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '800', letterSpacing: -0.3 },
  heading: { fontSize: 17, lineHeight: 23, fontWeight: '700' },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  smallStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  small: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
};

export const lightTheme = {
  isDark: false,
  colors: {
    ...BRAND_COLORS,
    header: BRAND_COLORS.primary,
    onHeader: '#FFFFFF',
    onHeaderMuted: '#D5E1F0',
    headerInset: 'rgba(255, 255, 255, 0.14)',
    danger: BRAND_TONES.red.text,
    onDanger: '#FFFFFF',
    backdrop: 'rgba(10, 18, 32, 0.55)',
    shadow: 'rgba(10, 18, 32, 0.18)',
  },
  tones: {
    ...BRAND_TONES,
    primary: { fill: BRAND_COLORS.primaryTint, text: BRAND_COLORS.primary },
    accent: { fill: BRAND_COLORS.accentTint, text: '#9A4B00' },
  },
};

export const darkTheme = {
  isDark: true,
  colors: {
    ...lightTheme.colors,
    page: '#0D0D0D',
    card: '#141820',
    inset: '#1C2130',
    text: '#F2F2F2',
    textSecondary: '#A8B4C8',
    textMuted: '#8B99AF',
    border: 'rgba(255, 255, 255, 0.12)',
    primary: '#6BA6D9',
    primaryTint: '#0D1F35',
    onPrimary: '#0A1220',
    accentTint: '#2A1E00',
    header: '#0A1220',
    danger: '#FCA5A5',
    onDanger: '#0A1220',
    backdrop: 'rgba(0, 0, 0, 0.7)',
    shadow: 'rgba(0, 0, 0, 0.5)',
  },
  // Each fill is its hue at 15% over the card colour, kept opaque so that toasts hide what is behind them.
  tones: {
    blue: { fill: '#1A2840', text: '#93C5FD' },
    amber: { fill: '#362C1D', text: '#FCD34D' },
    green: { fill: '#163229', text: '#86EFAC' },
    red: { fill: '#351F25', text: '#FCA5A5' },
    purple: { fill: '#2A2140', text: '#D8B4FE' },
    grey: { fill: '#282D35', text: '#D1D5DB' },
    primary: { fill: '#0D1F35', text: '#6BA6D9' },
    accent: { fill: '#2A1E00', text: '#FF9000' },
  },
};
