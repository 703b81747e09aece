import { getCardLinkPath, getCardSettingsPath, getRepliesPath } from '../../shared/paths/cards.js';
import { getHeldCardsPath } from '../../shared/paths/contacts.js';
import { accountPath } from '../../shared/paths/core.js';
import {
  buildHolderPageQuery,
  buildReceivedCardsQuery,
  buildRepliesByEmailQuery,
  buildRepliesQuery,
} from '../../shared/queries/cards.js';
import { reviseNotifications } from '../notifications/index.js';
import { pathOf } from '../platform/index.js';
import { clearHeldCard } from './cardStore.js';
import { getReplyCause } from './replies.js';

const PAGE_SIZE = 150;

async function listHolders(store, ownerId) {
  const holders = [];
  let page;
  do {
    const afterId = holders.at(-1)?.id;
    page = await store.find(buildHolderPageQuery({ ownerId, afterId, limit: PAGE_SIZE }));
    holders.push(...page);
  } while (page.length === PAGE_SIZE);
  // The status "paused" would disclose a block by that holder.
  return holders
    .filter(({ status }) => status !== 'paused')
    .map(({ name, status, sharedAt }) => ({ name, status, sharedAt }));
}

/** Removes one page of the replies sent with `email` to other cards. Returns the page's size. */
async function removeSentReplies(ctx, email) {
  const replies = await ctx.store.find(buildRepliesByEmailQuery({ email, limit: PAGE_SIZE }));
  for (const reply of replies) {
    await reviseNotifications(ctx, { cause: getReplyCause(reply.id), remove: true });
    await ctx.store.remove(pathOf(reply));
  }
  return replies.length;
}

export const personalData = {
  async collect(uid, { store }) {
    const { email } = await store.get(accountPath(uid));
    return {
      settings: await store.get(getCardSettingsPath(uid)),
      holders: await listHolders(store, uid),
      replies: await store.find(buildRepliesQuery({ ownerId: uid })),
      sentReplies: await store.find(buildRepliesByEmailQuery({ email, limit: PAGE_SIZE })),
    };
  },

  async erase({ uid, email }, ctx) {
    const { store } = ctx;
    // The link goes first, so that nobody becomes a holder during the erasure.
    await store.remove(getCardLinkPath(uid));
    const holders = await store.find(buildHolderPageQuery({ ownerId: uid, limit: PAGE_SIZE }));
    const receivedPaths = await store.findPaths(
      buildReceivedCardsQuery({ holderId: uid, limit: PAGE_SIZE }),
    );
    await store.batch((writer) => {
      for (const holder of holders) {
        clearHeldCard(writer, holder);
        writer.remove(pathOf(holder));
      }
      for (const path of receivedPaths) writer.remove(path);
    });
    if (holders.length === PAGE_SIZE || receivedPaths.length === PAGE_SIZE) return false;
    if ((await removeSentReplies(ctx, email)) === PAGE_SIZE) return false;

    await store.removeTree(getRepliesPath(uid));
    await store.removeTree(getHeldCardsPath(uid));
    // The settings go last: without them, an update in progress would show switched-off details.
    await store.remove(getCardSettingsPath(uid));
    return true;
  },
};
