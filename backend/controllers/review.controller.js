import { canDecideFor } from '../domain/approvals.js';
import { reviewCommands } from '../domain/commands/reviews.js';
import { CommandError } from '../domain/errors.js';

function assertCanReview({ member }, subjectId) {
  if (!canDecideFor(member, subjectId)) {
    throw new CommandError('own-review', 'Another admin or an owner must write your review.');
  }
}

async function assertCanChangeReview(context, reviewId) {
  const review = await context.store.getExisting(`reviews/${reviewId}`, 'That review no longer exists.');
  assertCanReview(context, review.memberId);
}

export async function createReview(context, input) {
  await context.store.getExisting(`members/${input.memberId}`, 'That person is not a member.');
  assertCanReview(context, input.memberId);
  context.store.applyPatches(reviewCommands.create.getPatches(input, context));
}

export async function updateReview(context, input) {
  await assertCanChangeReview(context, input.reviewId);
  context.store.applyPatches(reviewCommands.update.getPatches(input, context));
}

export async function removeReview(context, { reviewId }) {
  await assertCanChangeReview(context, reviewId);
  context.store.delete(`reviews/${reviewId}`);
}
