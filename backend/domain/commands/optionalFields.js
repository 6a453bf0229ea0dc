import * as z from 'zod';
import { createTextSchema } from '../schemas.js';

export function convertBlankToNull(value) {
  return typeof value === 'string' && value.trim() === '' ? null : value;
}

/** Accepts what `schema` accepts, reads blank text as `null`, and leaves an omitted field omitted. */
export function allowBlank(schema) {
  return z.preprocess(convertBlankToNull, schema.nullable()).optional();
}

export function createOptionalTextSchema(maxLength) {
  return allowBlank(createTextSchema(maxLength));
}
