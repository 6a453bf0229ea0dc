import escapeHtml from 'escape-html';

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function toSource(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(toSource).join('');
  return value === null || value === undefined || value === false ? '' : escapeHtml(value);
}

/** A template tag for HTML that escapes every interpolated value, except the result of another `markup`. */
export function markup(strings, ...values) {
  return new Markup(String.raw({ raw: strings }, ...values.map(toSource)));
}
