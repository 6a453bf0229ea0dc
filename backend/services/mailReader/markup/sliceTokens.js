/** Returns the tokens from `startIndex` up to `endIndex`, inside copies of their ancestors. */
export function sliceTokens(tokens, startIndex, endIndex) {
  const selected = [];
  const ancestors = [];
  let emittedDepth = 0;
  tokens.forEach((token, index) => {
    if (token.type === 'close') {
      if (emittedDepth === ancestors.length) selected.push(token);
      ancestors.pop();
      emittedDepth = Math.min(emittedDepth, ancestors.length);
      return;
    }
    // An empty cell of a row that is shown is kept, or the columns would shift.
    const isCellOfEmittedRow = ancestors.at(-1)?.tag === 'tr' && emittedDepth === ancestors.length;
    if (token.type === 'open') ancestors.push(token);
    if ((index < startIndex || index >= endIndex) && !isCellOfEmittedRow) return;
    while (emittedDepth < ancestors.length) selected.push(ancestors[emittedDepth++]);
    if (token.type !== 'open') selected.push(token);
  });
  return selected;
}
