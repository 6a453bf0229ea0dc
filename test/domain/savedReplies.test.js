import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseInput } from '../../backend/domain/commands/defineCommand.js';
import { savedReplyCommands } from '../../backend/domain/commands/savedReplies.js';
import { fillPlaceholders, findPlaceholder } from '../../backend/domain/savedReplies.js';

const VALUES = {
  contactName: 'Dana Whitlock',
  ticket: { number: 1042, subject: 'Costs $& {myName}', clientName: null },
  member: { name: 'Tess Turner' },
};

test('placeholders are filled from the contact, the ticket and the member', () => {
  assert.equal(
    fillPlaceholders('{contactFirstName}, {ticketNumber}, {myName}', VALUES),
    'Dana, #1042, Tess Turner',
  );
});

test('a value is inserted as it is', () => {
  assert.equal(fillPlaceholders('{ticketSubject}', VALUES), VALUES.ticket.subject);
});

test('a first name skips a title and a leading surname', () => {
  for (const contactName of ['Dr. Dana Whitlock', 'Whitlock, Dana', 'Dana Whitlock, DDS'])
    assert.equal(fillPlaceholders('{contactFirstName}', { ...VALUES, contactName }), 'Dana');
});

test('a placeholder with no value stays and is reported', () => {
  assert.equal(findPlaceholder(fillPlaceholders('For {clientName}', VALUES)), '{clientName}');
});

test('other braces are not placeholders', () => {
  assert.equal(findPlaceholder('Get-User | Where {$_.Enabled} {constructor}'), null);
});

test('a title holds 100 characters and a body 10,000', () => {
  const reply = { id: 'r', title: 'a'.repeat(100), body: 'a'.repeat(10_000) };

  for (const field of ['title', 'body'])
    assert.throws(
      () => parseInput(savedReplyCommands.save.schema, { ...reply, [field]: `${reply[field]}a` }),
      { field },
    );
});
