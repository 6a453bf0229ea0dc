// `age` is in business hours before now, so that the mix of SLA states is the same at any hour.
// `minutesAgo` is wall-clock time. A step is a client's `mail` or the assignee's `reply`.

const BACKUP_COLUMNS = [
  'Job',
  'Server',
  'Started',
  'Duration',
  'Read',
  'Transferred',
  'Restore points',
  'Result',
];
const BACKUP_ROWS = [
  ['Nightly-Files', 'DF-FS01', '01:00', '42 min', '812 GB', '14.2 GB', '30', 'Success'],
  ['Nightly-SQL', 'DF-SQL01', '01:45', '3 min', '0 GB', '0 GB', '27', 'Failed: VSS writer timed out'],
  ['Nightly-DC', 'DF-DC01', '02:00', '11 min', '64 GB', '1.1 GB', '30', 'Success'],
  ['Offsite-Copy', 'DF-NAS01', '03:00', '96 min', '876 GB', '15.3 GB', '14', 'Warning: target 91% full'],
];

const renderTableRow = (tag, cells) => `<tr>${cells.map((cell) => `<${tag}>${cell}</${tag}>`).join('')}</tr>`;

const BACKUP_REPORT_HTML = `<p>Third morning running with a failure in this report. Is our bookings database safe?</p>
<table border="1">${renderTableRow('th', BACKUP_COLUMNS)}${BACKUP_ROWS.map((row) => renderTableRow('td', row)).join('')}</table>
<p>Ray</p>`;

const VPN_LOG = {
  filename: 'vpn-client.log',
  contentType: 'text/plain',
  content:
    '09:02:11 tunnel established\n09:22:14 DPD timeout, peer not responding\n09:22:15 tunnel closed (code 809)\n',
};

const STARTERS_CSV = {
  filename: 'new-staff.csv',
  contentType: 'text/csv',
  content:
    'Name,Department,Room\nAmara Singh,Science,S4\nLeo Fischer,Maths,M2\nNora Quinn,Office,Reception\n',
};

const CLOSED_SCENARIOS = [
  {
    subject: 'Reset MFA after new phone',
    contactId: 'birch-1',
    assignee: 'tech',
    tagIds: ['microsoft-365'],
    isArchived: true,
    steps: [
      { age: 46, mail: 'I have a new phone and the authenticator app is empty. I cannot get into Outlook.' },
      {
        age: 45.5,
        reply:
          'I confirmed it was you by phone and reset your sign-in methods. You will be asked to set up the app at your next sign-in.',
        status: 'closed',
      },
    ],
  },
  {
    subject: 'Label printer prints blank labels',
    contactId: 'elm-2',
    assignee: 'tech2',
    tagIds: ['hardware'],
    steps: [
      {
        age: 38,
        mail: 'The allergen label printer feeds, but every label comes out blank since we changed the roll.',
      },
      {
        age: 37,
        reply:
          'That printer is thermal, so the roll must feed with the labels facing down. Turn it over and it will print again.',
        status: 'closed',
      },
    ],
  },
  {
    subject: 'Restore deleted tender folder',
    contactId: 'fjord-2',
    assignee: 'tech',
    priority: 'high',
    steps: [
      {
        age: 30,
        mail: 'Someone deleted Projects/Harbour Baths/Tender yesterday afternoon. Can you get it back?',
      },
      {
        age: 29.4,
        reply: 'Restored from the 12:00 snapshot: 214 files, in the same place as before.',
        status: 'closed',
      },
    ],
  },
];

const WAITING_SCENARIOS = [
  {
    subject: 'Firewall firmware upgrade window',
    contactId: 'birch-2',
    assignee: 'tech',
    boardId: 'projects',
    tagIds: ['network', 'security'],
    snoozeDays: 4,
    steps: [
      {
        age: 27,
        mail: 'The partners are happy for the firewall upgrade to go ahead next week, any evening after 19:00.',
      },
      {
        age: 26,
        reply:
          'Thank you, Kim. It is booked. Expect about 20 minutes without internet; I will confirm on the day.',
      },
    ],
  },
  {
    subject: 'Replacement battery for the server room UPS',
    contactId: 'cedar-1',
    assignee: 'owner',
    priority: 'low',
    boardId: 'procurement',
    tagIds: ['hardware'],
    snoozeDays: 2,
    steps: [
      { age: 25, mail: 'The black box under the server beeps every few hours and shows "Replace battery".' },
      {
        age: 23,
        reply: 'That is the UPS. A new battery is on order and I will fit it as soon as it arrives.',
      },
    ],
  },
  {
    subject: 'Shared mailbox for conveyancing',
    contactId: 'birch-2',
    assignee: 'tech',
    tagIds: ['microsoft-365'],
    steps: [
      { age: 20, mail: 'Could we have a conveyancing@ mailbox that the whole property team can use?' },
      {
        age: 18.5,
        reply: 'The mailbox is ready. Who should be able to send from it, and who should only read?',
        status: 'pending',
      },
    ],
  },
  {
    subject: 'Quote for three CAD workstations',
    contactId: 'fjord-1',
    assignee: 'sales',
    priority: 'low',
    boardId: 'procurement',
    tagIds: ['hardware'],
    steps: [
      {
        age: 19,
        mail: 'We are hiring three architects this spring. What would suitable Revit machines cost, with two monitors each?',
      },
      {
        age: 15,
        reply:
          'I am putting two options together. Do they need to render locally, or will you keep using the cloud service?',
        status: 'pending',
      },
    ],
  },
];

const ASSIGNED_SCENARIOS = [
  {
    subject: 'Move the file server to SharePoint',
    contactId: 'fjord-1',
    assignee: 'lead',
    priority: 'low',
    boardId: 'projects',
    tagIds: ['microsoft-365'],
    steps: [
      {
        age: 22,
        mail: 'We would like to go ahead with the move that you proposed. What do you need from us?',
      },
      {
        age: 17,
        reply:
          'Good news. I will scan the server this week and send you a list of folders that nobody has opened in three years.',
      },
    ],
  },
  {
    subject: 'VPN drops every 20 minutes from home',
    contactId: 'birch-1',
    assignee: 'tech',
    priority: 'high',
    tagIds: ['network'],
    isPinned: true,
    steps: [
      {
        age: 12,
        mail: 'My VPN disconnects about every 20 minutes when I work from home, and the case system loses my place.\n\nHelen',
      },
      {
        age: 11,
        reply:
          'Sorry about that, Helen. Next time it drops, please choose Help > Export log in the VPN app and send me the file.',
      },
      {
        age: 3.3,
        mail: 'It dropped twice more this morning. The log is attached. I have a remote hearing coming up, so I need this to be reliable.\n\nHelen',
        attachments: [VPN_LOG],
      },
    ],
  },
  {
    subject: 'Accounts for three new staff',
    contactId: 'cedar-1',
    assignee: 'tech',
    tagIds: ['onboarding', 'microsoft-365'],
    steps: [
      {
        age: 10,
        mail: 'Three people start after half term. Their details are attached. Each needs a laptop, email and the staff drive.',
        attachments: [STARTERS_CSV],
      },
      {
        age: 8,
        reply: 'Thanks, Grace. I will create the accounts today and bring the laptops on my next visit.',
      },
    ],
  },
  {
    subject: 'Scanners lose Wi-Fi in loading bay 3',
    contactId: 'dunmore-2',
    assignee: 'owner',
    priority: 'high',
    tagIds: ['network'],
    steps: [
      {
        age: 9,
        mail: 'The handheld scanners drop off the network at the far end of bay 3. Drivers are waiting while we rescan.',
      },
      {
        age: 8.2,
        reply:
          'The access point over bay 3 keeps restarting. I have moved it to another switch port. Is it any better?',
      },
      { age: 1, mail: 'Better in the morning, but it went again when the big shutter door opened.' },
    ],
  },
  {
    subject: 'Nightly backup report shows a failure',
    contactId: 'dunmore-1',
    assignee: 'tech',
    priority: 'high',
    steps: [{ age: 4.6, html: BACKUP_REPORT_HTML }],
  },
  {
    subject: 'Projector in lab 2 shows no signal',
    contactId: 'cedar-2',
    assignee: 'tech2',
    tagIds: ['hardware'],
    steps: [
      {
        age: 6.6,
        mail: 'The projector says "No signal" with every laptop we try. The same laptops work in lab 1.',
      },
    ],
  },
  {
    subject: 'X-ray software cannot reach the imaging server',
    contactId: 'alder-2',
    assignee: 'tech',
    priority: 'urgent',
    tagIds: ['network'],
    steps: [
      {
        age: 1.6,
        mail: 'Surgeries 2 and 3 get "Database unavailable" when we open an X-ray. Surgery 1 is fine. We have patients all day.',
      },
      {
        age: 1.4,
        reply:
          'Looking now. Both rooms are on the small switch in the corridor cupboard. Can someone tell me if its lights are on?',
      },
      { age: 0.3, mail: 'Josie checked: one orange light is blinking and the rest are off.' },
    ],
  },
  {
    subject: 'Outlook keeps asking for my password',
    contactId: 'alder-3',
    assignee: 'tech',
    tagIds: ['microsoft-365'],
    steps: [
      {
        age: 2.2,
        mail: 'Since this morning Outlook asks for my password every few minutes. Webmail works as usual.',
      },
    ],
  },
];

function buildUnassignedScenarios(signatureImageUrl) {
  const plotterHtml = `<p>Hello,</p><p>The A0 plotter leaves a grey band down the left of every sheet. We have planning drawings to issue this week. Could someone take a look?</p>
<p>Ingrid Solberg<br>Studio director</p><p><img src="${signatureImageUrl}" alt="Fjord Architects" width="280" height="72"></p>`;
  return [
    {
      subject: 'Guest Wi-Fi for the waiting room',
      contactId: 'alder-1',
      priority: 'low',
      boardId: 'projects',
      tagIds: ['network'],
      steps: [
        {
          age: 7.5,
          mail: 'Patients keep asking for Wi-Fi. Can we offer it without putting them on the same network as our records?',
        },
      ],
    },
    {
      subject: 'Leaver: close accounts for Sam Doyle',
      contactId: 'dunmore-1',
      tagIds: ['security'],
      steps: [
        {
          age: 6.3,
          mail: 'Sam leaves at the end of the week. Please close his accounts then, and forward his mail to Ines.',
        },
      ],
    },
    {
      subject: 'Plotter leaves a grey band on every sheet',
      contactId: 'fjord-1',
      steps: [{ age: 2.8, html: plotterHtml }],
    },
    {
      subject: 'IT support for a small veterinary practice',
      from: { name: 'Nadia Ferreira', address: 'nadia@hadleyvets.example' },
      steps: [
        {
          age: 2,
          mail: 'Rosa at the bakery recommended you. We have nine computers and nobody to look after them. Could we talk?',
        },
      ],
    },
    {
      subject: 'Is this invoice email genuine?',
      contactId: 'birch-2',
      priority: 'high',
      tagIds: ['security'],
      steps: [
        {
          age: 1.2,
          mail: 'Accounts had an email saying that our stationery supplier has new bank details. Nobody has clicked or paid anything.',
        },
      ],
    },
    {
      subject: 'Card terminal offline at the front till',
      contactId: 'elm-1',
      priority: 'urgent',
      steps: [
        {
          age: 0.8,
          mail: 'The card terminal says "No connection" and we can only take cash. The back till still works.',
        },
      ],
    },
    {
      subject: 'Website blocked for a chemistry lesson',
      contactId: 'cedar-2',
      steps: [
        {
          minutesAgo: 14,
          mail: 'The filter blocks the periodic table videos that I use with year 9. Could you allow the site for pupils?',
        },
      ],
    },
    {
      subject: 'Scan to email stopped working',
      contactId: 'alder-1',
      steps: [
        {
          minutesAgo: 4,
          mail: 'The copier at reception shows "Send error 1102" whenever we scan a referral. Printing is fine.',
        },
      ],
    },
  ];
}

export function buildTicketScenarios(signatureImageUrl) {
  return [
    ...CLOSED_SCENARIOS,
    ...WAITING_SCENARIOS,
    ...ASSIGNED_SCENARIOS,
    ...buildUnassignedScenarios(signatureImageUrl),
  ];
}
