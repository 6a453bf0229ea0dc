import { CommandError } from '../domain/errors.js';

/** Throws unless the live `member` document is active and agrees with the `caller`'s claims. */
export function assertActiveMember(member, caller) {
  if (!member?.active) throw new CommandError('not-member', 'Ask your workspace owner for an invite');
  if (member.role !== caller.role)
    throw new CommandError('stale-claims', 'Your role has changed. Try again.');
}
