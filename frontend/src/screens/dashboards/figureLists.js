import { BACKLOG_AGES, PIPELINE_STAGES } from '@rovedesk/backend/domain/figures.js';
import {
  queryBacklogTickets,
  queryClosedTickets,
  queryEventsOfType,
  queryFirstResponseTickets,
  queryLoggedTime,
  queryOpenedTickets,
  queryPipelineQuotes,
  queryWorkloadTickets,
} from '@rovedesk/backend/domain/queries/figures.js';
import { hasPermission } from '@rovedesk/backend/domain/roles.js';
import { dateSchema, idSchema } from '@rovedesk/backend/domain/schemas.js';
import { router } from 'expo-router';
import * as z from 'zod';

const describeEventList = (eventType) => ({
  buildQuery: (filter) => queryEventsOfType({ ...filter, eventType }),
});

/** The list behind each figure. `permission` is given where reading reports is not enough to open it. */
export const FIGURE_LISTS = {
  opened: { buildQuery: queryOpenedTickets },
  closed: { buildQuery: queryClosedTickets },
  firstResponse: { buildQuery: queryFirstResponseTickets },
  reopened: describeEventList('reopened'),
  slaMet: describeEventList('slaMet'),
  slaBreached: describeEventList('slaBreached'),
  backlog: { buildQuery: queryBacklogTickets },
  workload: { buildQuery: queryWorkloadTickets },
  hours: { buildQuery: queryLoggedTime, permission: 'time.readAll' },
  billable: {
    buildQuery: (filter) => queryLoggedTime({ ...filter, isBillable: true }),
    permission: 'time.readAll',
  },
  pipeline: { buildQuery: queryPipelineQuotes, permission: 'sales.work' },
};

/** The route parameters of a figure's list, which can come from a deep link. */
export const figureParamsSchema = z.object({
  figure: z.enum(Object.keys(FIGURE_LISTS)),
  from: dateSchema,
  to: dateSchema,
  clientId: idSchema.nullable().default(null),
  assigneeId: idSchema.nullable().default(null),
  age: z.enum(Object.keys(BACKLOG_AGES)).default('today'),
  stage: z.enum(Object.keys(PIPELINE_STAGES)).default('sent'),
  workType: z.string().optional(),
});

/** Returns `getPressHandler(figure, params)`, which gives `undefined` for a list that `role` cannot read. */
export function createFigureLinks(role, filter) {
  return function getPressHandler(figure, params) {
    if (!hasPermission(role, FIGURE_LISTS[figure].permission ?? 'reports.read')) return undefined;
    const entries = Object.entries({ ...filter, ...params, figure }).filter(([, value]) => value !== null);
    return () => router.push({ pathname: '/dashboard/[figure]', params: Object.fromEntries(entries) });
  };
}
