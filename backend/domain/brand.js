/** The light palette, shared by the app's theme, mail, client pages and PDFs. */
export const BRAND_COLORS = {
  page: '#F4F6FA',
  card: '#FFFFFF',
  inset: '#EEF2F8',
  text: '#1A2744',
  textSecondary: '#4A5568',
  textMuted: '#5F6C80',
  border: '#D8E2F0',
  primary: '#204B7E',
  primaryTint: '#E8F0FA',
  onPrimary: '#FFFFFF',
  accent: '#FF9000',
  accentTint: '#FFF3E0',
  onAccent: '#1A2744',
};

export const BRAND_TONES = {
  blue: { fill: '#DBEAFE', text: '#1D4ED8' },
  amber: { fill: '#FEF3C7', text: '#92400E' },
  green: { fill: '#DCFCE7', text: '#166534' },
  red: { fill: '#FEE2E2', text: '#B91C1C' },
  purple: { fill: '#F3E8FF', text: '#7E22CE' },
  grey: { fill: '#F3F4F6', text: '#4B5563' },
};
