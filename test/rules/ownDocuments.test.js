import { deleteDoc, getDoc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { getPrefs } from '../../backend/domain/members.js';
import { getReference, isAllowed, startRulesEnvironment } from './environment.js';

const READ_MARK = { readAt: 1, markedUnread: false, updatedAt: 1 };
const PRESENCE = {
  ticketId: 't',
  memberId: 'tech',
  viewing: true,
  typing: false,
  lastBeat: serverTimestamp(),
};
const REPLY = { title: 'Thanks', body: 'Thank you.', ownerId: 'tech' };

const OWN_WRITES = {
  status: ['members/tech', updateDoc, { status: 'busy' }],
  'every preference': ['members/tech', updateDoc, { prefs: getPrefs({}) }],
  'a read mark': ['members/tech/readMarks/t', setDoc, READ_MARK],
  "an alert's readAt": ['members/tech/alerts/a', updateDoc, { readAt: 1 }],
  presence: ['tickets/t/presence/tech', setDoc, PRESENCE],
  'the end of presence': ['tickets/t/presence/tech', deleteDoc],
  'a new personal reply': ['savedReplies/new', setDoc, REPLY],
  'a change to a personal reply': ['savedReplies/own', updateDoc, { body: 'Cheers.' }],
  'the deletion of a personal reply': ['savedReplies/own', deleteDoc],
};

const INVALID_WRITES = {
  'their role': ['members/tech', updateDoc, { role: 'owner' }],
  'their workspace': ['members/tech', updateDoc, { workspaceId: 'beta' }],
  'their active flag': ['members/tech', updateDoc, { active: false }],
  'the deletion of their member document': ['members/tech', deleteDoc],
  'an unknown status': ['members/tech', updateDoc, { status: 'asleep' }],
  'a role inside prefs': ['members/tech', updateDoc, { 'prefs.role': 'owner' }],
  'six tabs': ['members/tech', updateDoc, { 'prefs.tabs': [...'abcdef'] }],
  'five shortcuts': ['members/tech', updateDoc, { 'prefs.shortcuts': [...'abcde'] }],
  '501 image senders': ['members/tech', updateDoc, { 'prefs.imageSenders': Array(501).fill('a@b.example') }],
  'an invalid quiet time': ['members/tech', updateDoc, { 'prefs.quietStart': '25:00' }],
  'an extra field in a read mark': ['members/tech/readMarks/t', setDoc, { ...READ_MARK, extra: 1 }],
  "an alert's text": ['members/tech/alerts/a', updateDoc, { title: 'Changed' }],
  'a new alert': ['members/tech/alerts/new', setDoc, { readAt: null }],
  'presence with a device timestamp': [
    'tickets/t/presence/tech',
    setDoc,
    { ...PRESENCE, lastBeat: new Date(2100, 0) },
  ],
  "presence under a colleague's name": ['tickets/t/presence/tech', setDoc, { ...PRESENCE, memberId: 'lead' }],
  'a personal reply made shared': ['savedReplies/own', updateDoc, { ownerId: null }],
  'a shared reply made personal': ['savedReplies/shared', updateDoc, { ownerId: 'tech' }],
  'an oversized personal reply': ['savedReplies/own', updateDoc, { body: 'x'.repeat(10_001) }],
};

const { members, outsiders, seed } = await startRulesEnvironment('own');
const { tech, ...colleagues } = members;

const canWrite = (db, [path, write, fields]) => isAllowed(write(getReference(db, path), fields));

beforeEach(() =>
  seed({
    'members/tech/alerts/a': { title: 'Assigned', readAt: null },
    'savedReplies/own': REPLY,
    'savedReplies/shared': { ...REPLY, ownerId: null },
  }),
);

for (const [description, write] of Object.entries(OWN_WRITES)) {
  test(`only the owning member can write ${description}`, async () => {
    for (const [name, db] of Object.entries({ ...colleagues, ...outsiders }))
      assert.equal(await canWrite(db, write), false, name);
    assert.equal(await canWrite(tech, write), true);
  });
}

for (const [description, write] of Object.entries(INVALID_WRITES)) {
  test(`a member cannot write ${description}`, async () => {
    assert.equal(await canWrite(tech, write), false);
  });
}

test("an owner cannot write another member's role", async () => {
  assert.equal(await canWrite(members.owner, ['members/tech', updateDoc, { role: 'admin' }]), false);
});

test('a removed member cannot reactivate themselves', async () => {
  assert.equal(
    await canWrite(outsiders['a removed member'], ['members/removed', updateDoc, { active: true }]),
    false,
  );
});

test('a removed member cannot read their own document', async () => {
  assert.equal(
    await isAllowed(getDoc(getReference(outsiders['a removed member'], 'members/removed'))),
    false,
  );
});

test('a member with old claims can read their new role', async () => {
  const snapshot = await getDoc(
    getReference(outsiders['a demoted member with old claims'], 'members/demoted'),
  );
  assert.equal(snapshot.get('role'), 'viewer');
});

test("an owner cannot read a member's personal reply", async () => {
  assert.equal(await isAllowed(getDoc(getReference(members.owner, 'savedReplies/own'))), false);
});
