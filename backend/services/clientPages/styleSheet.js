import { BRAND_COLORS as colors, BRAND_TONES as tones } from '../../domain/brand.js';
import { markup } from './markup.js';

export const STYLE_SHEET = markup`
* { box-sizing: border-box; }
body { margin: 0; background: ${colors.page}; color: ${colors.text}; font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: anywhere; }
header { background: ${colors.primary}; color: ${colors.onPrimary}; border-bottom: 3px solid ${colors.accent}; font-size: 1.125rem; font-weight: 700; }
header p, main { max-width: 44rem; margin: 0 auto; padding: 1rem; }
main, section, form { display: grid; gap: 1rem; }
section { padding: clamp(1rem, 4vw, 1.5rem); border: 1px solid ${colors.border}; border-radius: 1rem; background: ${colors.card}; }
h1, h2, p, dl, dd { margin: 0; }
h1 { font-size: 1.5rem; line-height: 1.25; text-align: left; }
h2 { font-size: 1.125rem; }
dt, label, thead th, .overline { color: ${colors.textMuted}; font-size: 0.75rem; font-weight: 700; letter-spacing: 0.05em; text-transform: uppercase; }
dl { display: grid; grid-template-columns: repeat(auto-fit, minmax(8rem, 1fr)); gap: 0.75rem; }
dd { font-weight: 600; }
small { display: block; color: ${colors.textMuted}; font-size: 0.8125rem; font-weight: 400; }
table { width: 100%; font-size: 0.9375rem; border-collapse: collapse; }
th, td { padding: 0.625rem 0; font-weight: 500; text-align: left; vertical-align: top; }
tr > :last-child { padding-left: 1rem; text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
tbody tr, tfoot { border-top: 1px solid ${colors.border}; }
tfoot tr > * { padding-bottom: 0; color: ${colors.textSecondary}; font-weight: 400; }
tfoot tr:last-child > * { color: ${colors.primary}; font-size: 1.0625rem; font-weight: 700; }
label { display: block; margin-bottom: 0.375rem; }
input, textarea { display: block; width: 100%; padding: 0.75rem; border: 1px solid ${colors.textMuted}; border-radius: 0.75rem; background: ${colors.inset}; color: inherit; font: inherit; }
textarea { resize: vertical; }
[aria-invalid="true"] { border: 2px solid ${tones.red.text}; }
button, .button { display: block; min-height: 3rem; padding: 0.75rem 1rem; border: 0; border-radius: 0.75rem; background: ${colors.accent}; color: ${colors.onAccent}; font: inherit; font-weight: 700; text-align: center; text-decoration: none; cursor: pointer; }
[hidden] { display: none; }
button:active, .button:active { opacity: 0.7; }
:focus-visible { outline: 3px solid ${colors.primary}; outline-offset: 2px; }
.secondary { background: ${colors.primaryTint}; color: ${colors.primary}; }
.prose { white-space: pre-wrap; }
h1, .prose { unicode-bidi: plaintext; }
.error { margin-top: 0.375rem; color: ${tones.red.text}; font-weight: 600; }
.outcome { padding: 1rem; border-radius: 0.75rem; background: ${tones.grey.fill}; }
.positive { background: ${tones.green.fill}; color: ${tones.green.text}; }
@media print { form, .button { display: none; } }
`;
