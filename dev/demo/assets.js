import { assetCommands } from '@rovedesk/backend/domain/commands/assets.js';
import { ticketCommands } from '@rovedesk/backend/domain/commands/tickets.js';
import { vaultCommands } from '@rovedesk/backend/domain/commands/vault.js';
import { addDays, DAY_MS, getZonedDate, HOUR_MS } from '@rovedesk/backend/domain/dates.js';
import { generatePassword } from '@rovedesk/backend/domain/passwordGenerator.js';
import { WORKSPACE_PATH } from '@rovedesk/backend/domain/paths.js';
import { getRandomValues } from 'node:crypto';

const WARRANTY_DAYS = 3 * 365;
const TOTP_KEY = 'JBSWY3DPEHPK3PXP';

// [id, name, model, serial, days until the warranty ends, user]. An id starts with its client's id.
const ASSETS = [
  ['alder-firewall', 'Practice firewall', 'FortiGate 60F', 'FGT60FTK2209A41C', 24],
  ['alder-server', 'Imaging server', 'Dell PowerEdge T350', '7HQ2LM3', 410],
  ['alder-scanner', 'Reception scanner', 'Ricoh fi-8170', 'C4AB019254', 215, 'alder-3'],
  ['alder-laptop', "Dana's laptop", 'Lenovo ThinkPad T14', 'PF3XK9TQ', 640, 'alder-1'],
  ['birch-server', 'Document server', 'HPE ProLiant ML110', 'CZ2210F7KD', -45],
  ['birch-laptop', "Helen's laptop", 'Dell Latitude 7440', 'J81TRW3', 520, 'birch-1'],
  ['birch-printer', 'Records room printer', 'Canon iR-ADV C3826', '3XN04417', 71, 'birch-2'],
  ['cedar-switch', 'Core switch', 'Aruba 6100 48G', 'CN27KPD0L8', 900],
  ['cedar-projector', 'Science lab projector', 'Epson EB-L260F', 'XAQ4300187', -190, 'cedar-2'],
  ['dunmore-wireless', 'Warehouse access point', 'UniFi U6 Long-Range', '70A741C2E90B', 9],
  ['dunmore-printer', 'Dispatch label printer', 'Zebra ZT411', '99J223801146', 300, 'dunmore-2'],
  ['elm-till', 'Front till', 'HP Engage One', '8CC2140WZ5', -12, 'elm-2'],
  ['fjord-nas', 'Project NAS', 'Synology RS1221+', '2270RWRK4X1PB', 130],
  ['fjord-workstation', 'Rendering workstation', 'HP Z4 G5', 'CZC3317N2R', 760, 'fjord-2'],
];

const PASSWORDS = [
  {
    id: 'alder-firewall',
    title: 'Firewall admin',
    username: 'admin',
    url: 'https://192.0.2.1',
    totp: TOTP_KEY,
  },
  { id: 'alder-server', title: 'Imaging server iDRAC', username: 'root', url: 'https://192.0.2.20' },
  { id: 'alder-tenant', title: 'Microsoft 365 global admin', username: 'it@alder.example', totp: TOTP_KEY },
  { id: 'birch-server', title: 'Domain admin', username: 'BIRCH\\hl-admin' },
  { id: 'cedar-switch', title: 'Switch console', username: 'manager' },
  { id: 'dunmore-wireless', title: 'Warehouse Wi-Fi' },
  { id: 'fjord-nas', title: 'NAS admin', username: 'harbourline', url: 'https://nas.fjord.example' },
];

// [member, entry, action, hours ago]
const ACCESSES = [
  ['tech2', 'birch-server', 'copy', 51],
  ['lead', 'cedar-switch', 'reveal', 26],
  ['tech', 'alder-firewall', 'copy', 3],
];

const TICKET_SUBJECTS_BY_ASSET = {
  'alder-firewall': 'Guest Wi-Fi',
  'alder-server': 'imaging server',
  'alder-scanner': 'Scan to email',
  'birch-laptop': 'VPN drops',
  'cedar-projector': 'Projector',
  'dunmore-wireless': 'Wi-Fi',
  'elm-till': 'front till',
  'fjord-nas': 'tender folder',
};

const getClientId = (id) => id.split('-')[0];

async function seedPasswords(demo) {
  const now = Date.now();
  for (const [index, entry] of PASSWORDS.entries()) {
    const input = {
      ...entry,
      clientId: getClientId(entry.id),
      assetId: ASSETS.find(([assetId]) => assetId === entry.id)?.[0],
      secret: generatePassword({ length: 20, hasSymbols: true }, getRandomValues),
    };
    await demo.run('lead', vaultCommands.create, input, { now: now - (index + 1) * 11 * DAY_MS });
  }
  for (const [memberKey, id, action, ageInHours] of ACCESSES) {
    await demo.run(
      memberKey,
      vaultCommands.decrypt,
      { id, action, field: 'secret' },
      { now: now - ageInHours * HOUR_MS },
    );
  }
}

export async function seedAssets(demo) {
  const today = getZonedDate(Date.now(), (await demo.get(WORKSPACE_PATH)).timeZone);
  const tickets = await demo.list('tickets');

  for (const [id, name, model, serial, warrantyDays, userContactId] of ASSETS) {
    const clientId = getClientId(id);
    const warrantyEnd = addDays(today, warrantyDays);
    const purchasedOn = addDays(warrantyEnd, -WARRANTY_DAYS);
    await demo.run('tech', assetCommands.create, {
      id,
      clientId,
      name,
      model,
      serial,
      warrantyEnd,
      purchasedOn,
      userContactId,
    });

    const mentionsAsset = (ticket) =>
      ticket.clientId === clientId && ticket.subject.includes(TICKET_SUBJECTS_BY_ASSET[id] ?? name);
    for (const ticket of tickets.filter(mentionsAsset)) {
      await demo.run(
        'tech',
        ticketCommands.changeAssets,
        { ticketId: ticket.id, addAssetIds: [id] },
        { now: ticket.updatedAt },
      );
    }
  }
  await seedPasswords(demo);
}
