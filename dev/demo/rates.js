import { rateCommands } from '@rovedesk/backend/domain/commands/rates.js';

export async function seedRates(demo) {
  await demo.run('owner', rateCommands.save, {
    currency: 'USD',
    timeIncrement: 6,
    tiers: ['Standard', 'Premium'],
    workTypes: [
      { name: 'Remote support', rates: ['90', '120'] },
      { name: 'On site', rates: ['125', '150'] },
      { name: 'Project', rates: ['135', '160'] },
    ],
  });
}
