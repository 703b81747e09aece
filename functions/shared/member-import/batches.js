import { MEMBER_BATCH_SIZE } from './schema.js';

function buildMemberInput({ name, email, memberNumber, orgTier, expiryDate }) {
  return { name, email, memberNumber, tierId: orgTier.id, expiryDate };
}

/** Splits `assignTiers` members into the `members` inputs of successive `importMembers` calls. */
export function buildMemberBatches(members) {
  const batches = [];
  for (let start = 0; start < members.length; start += MEMBER_BATCH_SIZE) {
    batches.push(members.slice(start, start + MEMBER_BATCH_SIZE).map(buildMemberInput));
  }
  return batches;
}
