// Native views cannot size columns by their content, so widths are estimated from the text.
const CHARACTER_WIDTH = 9;
const CELL_PADDING = 20;
const MAX_COLUMN_WIDTH = 240;
const DEFAULT_IMAGE_WIDTH = 120;
const MAX_SPAN = 50;

function listDescendants(node) {
  return node.children.flatMap((child) => [child, ...listDescendants(child)]);
}

// The engine wraps the children of a block in anonymous nodes, and `tr` may be inside a row group.
function findOutermost(node, tagNames) {
  return node.children.flatMap((child) =>
    tagNames.includes(child.tagName) ? child : findOutermost(child, tagNames),
  );
}

function containsTag(node, tagName) {
  return findOutermost(node, [tagName]).length > 0;
}

function estimateWidth(cell, fontScale) {
  const descendants = listDescendants(cell);
  const textLength = descendants
    .map(({ data = '' }) => data)
    .join('')
    .trim().length;
  const imageWidths = descendants
    .filter(({ tagName }) => tagName === 'img')
    .map(({ attributes }) => Number(attributes.width) || DEFAULT_IMAGE_WIDTH);
  const contentWidth = Math.max(textLength * CHARACTER_WIDTH * fontScale, ...imageWidths);
  return contentWidth && Math.min(contentWidth + CELL_PADDING, MAX_COLUMN_WIDTH * fontScale);
}

function getSpan(value) {
  return Math.min(Number(value) || 1, MAX_SPAN);
}

/** Returns each row's `{ node, columnIndex, columnSpan }`. A slot under a `rowspan` cell has no `node`. */
function placeCells(rowNodes) {
  const slotMaps = rowNodes.map(() => new Map());
  rowNodes.forEach((rowNode, rowIndex) => {
    const slotsByColumn = slotMaps[rowIndex];
    let columnIndex = 0;
    for (const node of findOutermost(rowNode, ['td', 'th'])) {
      while (slotsByColumn.has(columnIndex)) columnIndex += slotsByColumn.get(columnIndex).columnSpan;
      const slot = { node: null, columnIndex, columnSpan: getSpan(node.attributes.colspan) };
      for (const spannedSlots of slotMaps.slice(rowIndex + 1, rowIndex + getSpan(node.attributes.rowspan))) {
        spannedSlots.set(columnIndex, slot);
      }
      slotsByColumn.set(columnIndex, { ...slot, node });
    }
  });
  return slotMaps.map((slots) =>
    [...slots.values()].sort((left, right) => left.columnIndex - right.columnIndex),
  );
}

function alignColumns(rows, columnCount) {
  const columnWidths = Array(columnCount).fill(CELL_PADDING);
  for (const { columnIndex, columnSpan, width } of rows.flat()) {
    for (let index = columnIndex; index < columnIndex + columnSpan; index += 1) {
      columnWidths[index] = Math.max(columnWidths[index], width / columnSpan);
    }
  }
  const sumWidths = (startIndex, endIndex) =>
    columnWidths.slice(startIndex, endIndex).reduce((total, width) => total + width, 0);
  // Each slot reaches the next one, so that a row with missing cells is as wide as the others.
  return rows.map((slots) =>
    slots.map((slot, index) => ({
      ...slot,
      width: sumWidths(slot.columnIndex, slots[index + 1]?.columnIndex),
    })),
  );
}

/**
 * Returns the `rows` of slots of a table node, each with a `width`, and its `kind`: `layout` (cells wrap
 * freely), `fitted` (aligned columns that share the screen) or `wide` (aligned columns that scroll).
 */
export function computeTableLayout(tableNode, fontScale) {
  const rows = placeCells(findOutermost(tableNode, ['tr'])).map((slots) =>
    slots.map((slot) => ({ ...slot, width: slot.node ? estimateWidth(slot.node, fontScale) : 0 })),
  );
  const columnCount = Math.max(0, ...rows.flat().map((slot) => slot.columnIndex + slot.columnSpan));
  const isSignature = columnCount < 3 && rows.some(([slot]) => slot?.node && containsTag(slot.node, 'img'));
  if (columnCount < 2 || rows.length < 2 || isSignature || containsTag(tableNode, 'table')) {
    return { kind: 'layout', rows };
  }
  return { kind: columnCount > 2 ? 'wide' : 'fitted', rows: alignColumns(rows, columnCount) };
}
