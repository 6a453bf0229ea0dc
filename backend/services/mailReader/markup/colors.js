// The names that mail clients' colour pickers write. Any other name is treated as no colour.
const NAMED_COLORS = new Map(
  Object.entries({
    aqua: '#00ffff',
    black: '#000000',
    blue: '#0000ff',
    brown: '#a52a2a',
    crimson: '#dc143c',
    cyan: '#00ffff',
    darkblue: '#00008b',
    darkgreen: '#006400',
    darkred: '#8b0000',
    fuchsia: '#ff00ff',
    gray: '#808080',
    green: '#008000',
    grey: '#808080',
    lime: '#00ff00',
    magenta: '#ff00ff',
    maroon: '#800000',
    navy: '#000080',
    olive: '#808000',
    orange: '#ffa500',
    purple: '#800080',
    red: '#ff0000',
    silver: '#c0c0c0',
    teal: '#008080',
    white: '#ffffff',
    windowtext: '#000000',
    yellow: '#ffff00',
  }),
);
const RGB_FUNCTION = /^rgba?\((\d+)[, ]+(\d+)[, ]+(\d+)(?:[, /]+([\d.]+))?\)$/;
const COLOR_VALUE = /#[0-9a-f]{3,8}|rgba?\([^)]*\)|[a-z0-9]+/g;
const MIN_CHROMA = 60;
// Black and white have equal WCAG contrast (4.58) on this luminance.
const CONTRAST_MIDPOINT_LUMINANCE = 0.179;

function parseChannels(value) {
  const hex = /^(?:#([0-9a-f]{3})|#?([0-9a-f]{6}))$/.exec(NAMED_COLORS.get(value) ?? value);
  if (hex) return (hex[2] ?? hex[1].replace(/./g, '$&$&')).match(/../g).map((pair) => parseInt(pair, 16));
  const rgb = RGB_FUNCTION.exec(value);
  if (!rgb || Number(rgb[4] ?? 1) < 0.5) return null;
  return rgb.slice(1, 4).map((channel) => Math.min(255, Number(channel)));
}

/** Returns the first colour in a CSS or attribute `value` as `{ hex, channels }`, or null. */
export function parseColor(value) {
  if (!value) return null;
  const candidates = value
    .slice(0, 300)
    .toLowerCase()
    .replace(/url\([^)]*\)?/g, '')
    .match(COLOR_VALUE);
  const channels = candidates?.map(parseChannels).find(Boolean);
  return channels ? { hex: `#${Buffer.from(channels).toString('hex')}`, channels } : null;
}

function getLuminance({ channels }) {
  const [red, green, blue] = channels.map((channel) => {
    const ratio = channel / 255;
    return ratio <= 0.04045 ? ratio / 12.92 : ((ratio + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function isChromatic(color) {
  return Boolean(color) && Math.max(...color.channels) - Math.min(...color.channels) >= MIN_CHROMA;
}

export function isRed(color) {
  if (!color) return false;
  const [red, green, blue] = color.channels;
  return red >= 150 && green < red / 2.5 && blue < red / 2.5;
}

export function isNearWhite(color) {
  return Math.min(...color.channels) >= 224;
}

/** Returns black or white, whichever has a contrast of at least 4.5 on `background`. */
export function getReadableForeground(background) {
  return getLuminance(background) > CONTRAST_MIDPOINT_LUMINANCE ? '#000000' : '#ffffff';
}
