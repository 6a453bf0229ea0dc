import * as z from 'zod';
import { createTextSchema } from '../schemas.js';

/** Accepts what `schema` accepts, reads blank text as `null`, and leaves an omitted field omitted. */
export function allowBlank(schema) {
  const replaceBlank = (value) => (typeof value === 'string' && value.trim() === '' ? null : value);
  return z.preprocess(replaceBlank, schema.nullable()).optional();
}

export function createOptionalTextSchema(maxLength) {
  return allowBlank(createTextSchema(maxLength));
}
