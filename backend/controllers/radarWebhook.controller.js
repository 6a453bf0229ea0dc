import { CommandError } from '../domain/errors.js';
import { parseRadarEvents } from '../domain/radarEvents.js';
import { reportRadarEvents } from '../services/radar.js';
import { authenticateEndpointRequest } from '../services/secrets.js';

export async function handleRadarWebhook(services, request, response) {
  if (request.method !== 'POST') {
    response.set('Allow', 'POST').status(405).json({ error: 'The method must be POST' });
    return;
  }
  const scope = await authenticateEndpointRequest(services, request, 'radarWebhook');
  if (!scope) {
    response.status(401).json({ error: 'Unknown workspace or invalid secret' });
    return;
  }
  if (!request.is('json')) {
    response.status(415).json({ error: 'Content-Type must be application/json' });
    return;
  }

  try {
    const events = parseRadarEvents(request.body);
    await reportRadarEvents(scope, events);
    response.json({ accepted: events.length });
  } catch (error) {
    if (!(error instanceof CommandError)) throw error;
    response.status(400).json({ error: error.message, field: error.field });
  }
}
