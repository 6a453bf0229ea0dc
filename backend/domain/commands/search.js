import * as z from 'zod';
import { createRequiredTextSchema } from '../schemas.js';
import { SEARCH_TYPE_NAMES } from '../search/searchTypes.js';
import { defineCommand } from './defineCommand.js';

export const MAX_QUERY_LENGTH = 200;
export const MAX_RESULT_COUNT = 200;

export const searchCommands = {
  query: defineCommand({
    name: 'search.query',
    mode: 'read',
    schema: z.object({
      text: createRequiredTextSchema(MAX_QUERY_LENGTH, 'Enter something to search for.'),
      types: z.array(z.enum(SEARCH_TYPE_NAMES)).max(SEARCH_TYPE_NAMES.length).default(SEARCH_TYPE_NAMES),
      limit: z.number().int().min(1).max(MAX_RESULT_COUNT).default(10),
    }),
  }),
};
