// Evaluates a catalogue query against in-memory records with Firestore's semantics.

const TYPE_ORDER = ['object', 'boolean', 'number', 'string']; // `typeof null` is 'object'.

function compareValues(left, right) {
  if (typeof left !== typeof right) return TYPE_ORDER.indexOf(typeof left) - TYPE_ORDER.indexOf(typeof right);
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

// Range operators match only values of the operand's type, so `null` is never in range.
const OPERATORS = {
  '==': (value, operand) => value === operand,
  '<': (value, operand) => typeof value === typeof operand && value < operand,
  '<=': (value, operand) => typeof value === typeof operand && value <= operand,
  '>': (value, operand) => typeof value === typeof operand && value > operand,
  '>=': (value, operand) => typeof value === typeof operand && value >= operand,
  in: (value, operand) => operand.includes(value),
  'array-contains': (value, operand) => Array.isArray(value) && value.includes(operand),
};

function getField(record, fieldPath) {
  if (!fieldPath.includes('.')) return record[fieldPath];
  return fieldPath.split('.').reduce((value, key) => value?.[key], record);
}

export function matchesQuery(record, { where, orderBy }) {
  return (
    where.every(([field, operator, operand]) => OPERATORS[operator](getField(record, field), operand)) &&
    orderBy.every(([field]) => getField(record, field) !== undefined)
  );
}

/** Compares two records by `query.orderBy`, then by id in the last direction, as Firestore does. */
export function compareRecords(left, right, { orderBy }) {
  let sign = 1;
  for (const [field, direction] of orderBy) {
    sign = direction === 'desc' ? -1 : 1;
    const difference = compareValues(getField(left, field), getField(right, field));
    if (difference !== 0) return sign * difference;
  }
  return sign * compareValues(left.id, right.id);
}

export function evaluateQuery(records, query) {
  return records
    .filter((record) => matchesQuery(record, query))
    .sort((left, right) => compareRecords(left, right, query))
    .slice(0, query.limit);
}
