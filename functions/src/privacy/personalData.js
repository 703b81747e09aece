import { accountPath, blockPath, blocksPath } from '../../shared/paths/core.js';
import { buildBlocksQuery, buildHidingAccountsQuery } from '../../shared/queries/privacy.js';
import { arrayRemove } from '../platform/index.js';

const ERASE_BATCH_SIZE = 200;

async function collect(uid, { store }) {
  const blocks = await store.find(buildBlocksQuery({ uid }));
  return { blockedPeople: blocks.map(({ name, createdAt }) => ({ name, createdAt })) };
}

/** Other users' blocks of `uid` are removed too, because each holds a copy of the name. */
async function erase({ uid }, { store }) {
  const accountCount = await store.transaction(async (tx) => {
    const accounts = await tx.find(buildHidingAccountsQuery({ uid, limit: ERASE_BATCH_SIZE }));
    for (const account of accounts) {
      tx.remove(blockPath(account.id, uid));
      tx.update(accountPath(account.id), { hiddenIds: arrayRemove(uid) });
    }
    return accounts.length;
  });
  if (accountCount === ERASE_BATCH_SIZE) return false;

  await store.removeTree(blocksPath(uid));
  return true;
}

export const personalData = { collect, erase };
