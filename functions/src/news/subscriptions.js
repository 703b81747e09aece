import { z } from 'zod';
import { html } from '../../shared/html.js';
import { orgPath } from '../../shared/paths/core.js';
import { getMailSubscriptionPath } from '../../shared/paths/news.js';
import { buildSubscriptionByTokenQuery } from '../../shared/queries/news.js';
import { id } from '../../shared/schemas.js';
import { affiliated, command, hashOf, pathOf, randomToken, webPage } from '../platform/index.js';

const getUnsubscribeLink = (token) => `/u/${token}`;
const getResubscribeLink = (token) => `/u/${token}/undo`;

const getPathForEmail = (orgId, email) => getMailSubscriptionPath(orgId, hashOf(email));

const createSubscription = (orgId, email) => ({
  orgId,
  emailHash: hashOf(email),
  token: randomToken(),
  isSubscribed: true,
});

/**
 * Returns `{ isSubscribed, unsubscribeUrl, headers }` for each of `emails` (at most 500, distinct
 * and lower case), creating missing records. `headers` implement RFC 8058 one-click unsubscribe.
 */
export async function loadMailSubscriptions({ store, settings }, { orgId, emails }) {
  const subscriptions = await store.transaction(async (tx) => {
    const stored = await tx.getAll(emails.map((email) => getPathForEmail(orgId, email)));
    return emails.map((email, index) => {
      if (stored[index]) return stored[index];
      const subscription = createSubscription(orgId, email);
      tx.set(getPathForEmail(orgId, email), subscription);
      return subscription;
    });
  });

  return subscriptions.map(({ token, isSubscribed }) => {
    const unsubscribeUrl = settings.publicUrl + getUnsubscribeLink(token);
    const headers = {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    };
    return { isSubscribed, unsubscribeUrl, headers };
  });
}

export const getMailSubscription = command({
  input: z.object({ orgId: id }),
  allow: affiliated,
  async run({ orgId }, { store, account }) {
    const subscription = await store.get(getPathForEmail(orgId, account.email));
    return { isSubscribed: subscription?.isSubscribed ?? true, email: account.email };
  },
});

export const setMailSubscription = command({
  input: z.object({ orgId: id, isSubscribed: z.boolean() }),
  allow: affiliated,
  run: ({ orgId, isSubscribed }, { store, account }) =>
    store.transaction(async (tx) => {
      const path = getPathForEmail(orgId, account.email);
      if (await tx.get(path)) tx.update(path, { isSubscribed });
      else tx.set(path, { ...createSubscription(orgId, account.email), isSubscribed });
    }),
});

function renderFormPage({ title, message, action, button }) {
  return webPage({
    title,
    description: message,
    body: html`<div class="centered">
      <h1>${title}</h1>
      <p class="secondary">${message}</p>
      <form method="post" action="${action}"><button class="button">${button}</button></form>
    </div>`,
  });
}

async function renderSubscriptionPage(store, { orgId, token, isSubscribed }) {
  const org = await store.get(orgPath(orgId));
  if (!org) return null;
  if (isSubscribed) {
    return renderFormPage({
      title: `Newsletters from ${org.name}`,
      message: "You're subscribed. Sign-in codes, tickets and receipts arrive either way.",
      action: getUnsubscribeLink(token),
      button: 'Unsubscribe',
    });
  }
  return renderFormPage({
    title: "You're unsubscribed",
    message: `${org.name} won't email you newsletters any more. You can still read them in Lapel.`,
    action: getResubscribeLink(token),
    button: 'Subscribe again',
  });
}

async function findSubscription(store, token) {
  const [subscription] = await store.find(buildSubscriptionByTokenQuery({ token }));
  return subscription ?? null;
}

/** Mail scanners follow links, so a GET must not change the subscription. */
async function showSubscription({ params }, { store }) {
  const subscription = await findSubscription(store, params.token);
  return subscription && renderSubscriptionPage(store, subscription);
}

async function updateSubscription({ store }, { token, isSubscribed }) {
  const subscription = await findSubscription(store, token);
  if (!subscription) return null;
  await store.update(pathOf(subscription), { isSubscribed });
  return renderSubscriptionPage(store, { ...subscription, isSubscribed });
}

export const subscriptionPages = {
  'GET /u/:token': showSubscription,
  'POST /u/:token': ({ params }, ctx) =>
    updateSubscription(ctx, { token: params.token, isSubscribed: false }),
  'POST /u/:token/undo': ({ params }, ctx) =>
    updateSubscription(ctx, { token: params.token, isSubscribed: true }),
};
