import { clientCommands, contactCommands } from '@rovedesk/backend/domain/commands/clients.js';

// A contact is [name, job title].
const CLIENTS = [
  {
    id: 'alder',
    name: 'Alder Dental Group',
    tier: 'Premium',
    address: '14 Alder Court, Suite 200\nPort Hadley',
    notes:
      'The rack is behind reception. Do not restart the imaging server while patients are in the chairs.',
    contacts: [
      ['Dana Whitlock', 'Practice manager'],
      ['Omar Haddad', 'Principal dentist'],
      ['Josie Marsh', 'Receptionist'],
    ],
  },
  {
    id: 'birch',
    name: 'Birch & Lowe Solicitors',
    tier: 'Premium',
    address: '3 Chancery Row\nPort Hadley',
    notes: 'Sign in at the front desk. Visitors are escorted in the records room.',
    contacts: [
      ['Helen Birch', 'Managing partner'],
      ['Kim Osei', 'Office manager'],
    ],
  },
  {
    id: 'cedar',
    name: 'Cedar Ridge School',
    address: '220 Ridge Road\nNorth Hadley',
    notes: 'Bring photo ID. Classroom work only after 15:30.',
    contacts: [
      ['Grace Mwangi', 'Business manager'],
      ['Paul Hartley', 'Head of science'],
    ],
  },
  {
    id: 'dunmore',
    name: 'Dunmore Freight',
    address: 'Unit 7, East Quay\nPort Hadley',
    notes: 'High-visibility vest in the warehouse. The access points need the scissor lift.',
    contacts: [
      ['Ray Dunmore', 'Operations director'],
      ['Ines Novak', 'Dispatch supervisor'],
    ],
  },
  {
    id: 'elm',
    name: 'Elm Street Bakery',
    address: '58 Elm Street\nPort Hadley',
    notes: 'Avoid 07:00 to 09:30, when both tills are busy.',
    contacts: [
      ['Rosa Bellini', 'Owner'],
      ['Theo Park', 'Shop manager'],
    ],
  },
  {
    id: 'fjord',
    name: 'Fjord Architects',
    address: 'The Sail Loft, 9 Harbour Walk\nPort Hadley',
    contacts: [
      ['Ingrid Solberg', 'Studio director'],
      ['Mateo Ruiz', 'Project architect'],
    ],
  },
];

export async function seedClients(demo) {
  for (const [clientIndex, { contacts, ...client }] of CLIENTS.entries()) {
    const domain = `${client.id}.example`;
    await demo.run('admin', clientCommands.create, { ...client, domains: [domain] });
    for (const [index, [name, jobTitle]] of contacts.entries()) {
      await demo.run('admin', contactCommands.create, {
        id: `${client.id}-${index + 1}`,
        clientId: client.id,
        name,
        jobTitle,
        email: `${name.split(' ')[0]}@${domain}`,
        phone: `+1 202 555 01${clientIndex + 1}${index}`,
      });
    }
  }
}
