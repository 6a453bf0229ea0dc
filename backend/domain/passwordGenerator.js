// Passwords are often typed from the screen at a console, so look-alikes (0 O o, 1 l I) are left out.
const ALPHANUMERIC_CLASSES = ['abcdefghijkmnpqrstuvwxyz', 'ABCDEFGHJKLMNPQRSTUVWXYZ', '23456789'];
const SYMBOL_CLASS = '!#%*+-=?@_';
const BYTE_VALUE_COUNT = 256;

function generateText(alphabet, length, getRandomValues) {
  // Bytes from this bound up would favour the start of the alphabet.
  const unbiasedBound = BYTE_VALUE_COUNT - (BYTE_VALUE_COUNT % alphabet.length);
  let text = '';
  while (text.length < length) {
    for (const byte of getRandomValues(new Uint8Array(length - text.length))) {
      if (byte < unbiasedBound) text += alphabet[byte % alphabet.length];
    }
  }
  return text;
}

/** Returns a random password with a character of every class. `getRandomValues` is Web Crypto's. */
export function generatePassword({ length, hasSymbols }, getRandomValues) {
  const classes = hasSymbols ? [...ALPHANUMERIC_CLASSES, SYMBOL_CLASS] : ALPHANUMERIC_CLASSES;
  if (length < classes.length) throw new RangeError(`length must be at least ${classes.length}: ${length}`);
  const hasEveryClass = (text) =>
    classes.every((characters) => [...text].some((character) => characters.includes(character)));

  let password;
  do {
    password = generateText(classes.join(''), length, getRandomValues);
  } while (!hasEveryClass(password));
  return password;
}
