import { indexRecordsById } from '../services/search/indexRecords.js';

async function indexChangedRecords(scope, { batches }) {
  await Promise.all(batches.map(({ type, recordIds }) => indexRecordsById(scope, type, recordIds)));
}

export const searchJobs = { handlers: { 'search.index': { run: indexChangedRecords } }, sweepTasks: [] };
