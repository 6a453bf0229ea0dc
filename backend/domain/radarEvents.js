import * as z from 'zod';
import { parseInput } from './commands/defineCommand.js';
import { truncateText } from './messages.js';
import { RADAR_SEVERITIES } from './radar.js';

export const MAX_RADAR_EVENT_COUNT = 1000;
const MAX_NAME_LENGTH = 90;
const MAX_SUMMARY_LENGTH = 1000;

const SEVERITIES_BY_LABEL = new Map([
  ...['critical', 'page', 'emergency', 'fatal'].map((label) => [label, 'critical']),
  ...['info', 'none'].map((label) => [label, 'info']),
]);

// Long text is truncated, not rejected: a monitor cannot shorten it and the alert must not be lost.
function createTruncatingSchema(maxLength) {
  return z
    .string()
    .nullish()
    .transform((text) => truncateText((text ?? '').trim(), maxLength));
}

const nameSchema = createTruncatingSchema(MAX_NAME_LENGTH);
const labelsSchema = z.record(z.string(), z.string()).default({});

const eventSchema = z.object({
  condition: nameSchema.refine(Boolean, 'Expected a non-empty string'),
  status: z.enum(['firing', 'resolved']).default('firing'),
  severity: z.enum(RADAR_SEVERITIES).default('warning'),
  client: nameSchema,
  asset: nameSchema,
  summary: createTruncatingSchema(MAX_SUMMARY_LENGTH),
  seriesKey: nameSchema,
});

const eventListSchema = z.array(eventSchema).max(MAX_RADAR_EVENT_COUNT);

const alertmanagerSchema = z.object({
  alerts: z.array(
    z.object({
      status: z.string(),
      labels: labelsSchema,
      annotations: labelsSchema,
      fingerprint: nameSchema,
    }),
  ),
});

function convertAlertmanagerAlert({ status, labels, annotations, fingerprint }) {
  return {
    condition: labels.alertname,
    status,
    severity: SEVERITIES_BY_LABEL.get(labels.severity?.toLowerCase()),
    client: labels.client,
    asset: labels.asset ?? labels.instance?.replace(/:\d+$/, ''),
    summary: annotations.summary ?? annotations.description,
    seriesKey: fingerprint,
  };
}

/** Parses a webhook `body`: one event, an array of events, or an Alertmanager notification. */
export function parseRadarEvents(body) {
  if (Array.isArray(body)) return parseInput(eventListSchema, body);
  if (!body?.alerts) return [parseInput(eventSchema, body)];
  return parseInput(
    eventListSchema,
    parseInput(alertmanagerSchema, body).alerts.map(convertAlertmanagerAlert),
  );
}
