import { buildFunctions } from '../../backend/buildFunctions.js';
import { createServerStandIns } from './standIns.js';

// The emulator never fires schedules, so `sweep` is left out and stack/sweepTicker.js runs it.
export const { api, vault, unregisterDevice, inboundMail, radarWebhook, clientPages, jobRunner } =
  buildFunctions(createServerStandIns());
