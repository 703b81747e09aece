import { splitIntoChunks } from '../collections.js';
import { MEMBER_BATCH_SIZE } from './schema.js';

function buildMemberInput({ name, email, memberNumber, orgTier, expiryDate }) {
  return { name, email, memberNumber, tierId: orgTier.id, expiryDate };
}

/** Splits `assignTiers` members into the `members` inputs of successive `importMembers` calls. */
export function buildMemberBatches(members) {
  return splitIntoChunks(members.map(buildMemberInput), MEMBER_BATCH_SIZE);
}
