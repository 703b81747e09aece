import { formatDate } from '../../shared/format.js';
import { html } from '../../shared/html.js';
import { membershipStatus } from '../../shared/membership.js';
import { accountPath, orgPath } from '../../shared/paths/core.js';
import { buildDueRemindersQuery } from '../../shared/queries/membership.js';
import { getGraceReminderTime, getLastGraceDate, MEMBERSHIP_LINK } from '../../shared/renewal.js';
import { queueNotification } from '../notifications/index.js';
import { hashOf, mailLayout, messagePage, pathOf, queueMail } from '../platform/index.js';

const MAIL_FOOTER = 'You can turn these reminders off under Membership in Lapel.';

const formatLongDate = (date) => formatDate(date, { style: 'long' });

function buildReminderContent({ status, expiryDate, org }) {
  if (status === 'active') {
    return {
      title: `Your ${org.name} membership expires soon`,
      body: `It runs to ${formatLongDate(expiryDate)}. Renewing early adds to the time you have left.`,
    };
  }
  return {
    title: `Your ${org.name} membership is in its grace period`,
    body: `Renew by ${formatLongDate(getLastGraceDate(expiryDate))} to keep your benefits.`,
  };
}

function queueReminder(tx, ctx, { membership, status, org, account }) {
  const { userId, expiryDate } = membership;
  const cause = `renewal-reminder/${membership.id}/${expiryDate}/${status}`;
  const { title, body } = buildReminderContent({ status, expiryDate, org });
  const url = `${ctx.settings.publicUrl}${MEMBERSHIP_LINK}`;

  queueNotification(tx, ctx, {
    userIds: [userId],
    cause,
    kind: 'membership',
    title,
    body,
    link: MEMBERSHIP_LINK,
    orgId: org.id,
  });
  queueMail(tx, ctx, {
    id: `renewal-reminder-${hashOf(cause)}`,
    to: account.email,
    subject: title,
    text: `${body}\n\nRenew in Lapel: ${url}\n\n${MAIL_FOOTER}`,
    html: mailLayout({
      title,
      preview: body,
      sender: org.name,
      body: html`<p>${body}</p>`,
      action: { label: 'Renew in Lapel', url },
      footer: MAIL_FOOTER,
    }),
  });
}

/** Sends the reminder that fits the current status, so a late sweep skips an outdated one. */
export function sendRenewalReminders(ctx) {
  const { store, now } = ctx;
  return store.transaction(async (tx) => {
    const memberships = await tx.find(buildDueRemindersQuery({ now }));
    const orgs = await tx.getAll([...new Set(memberships.map(({ orgId }) => orgPath(orgId)))]);
    const accounts = await tx.getAll(memberships.map(({ userId }) => accountPath(userId)));

    memberships.forEach((membership, index) => {
      const account = accounts[index];
      const org = orgs.find(({ id }) => id === membership.orgId);
      const term = { expiryDate: membership.expiryDate, timezone: org.timezone };
      const status = membershipStatus({ ...term, now });

      if (account && membership.autoReminder && status !== 'expired') {
        queueReminder(tx, ctx, { membership, status, org, account });
      }
      const remindAt = status === 'active' ? getGraceReminderTime(term) : null;
      tx.update(pathOf(membership), { remindAt });
    });
  });
}

/** The target of a reminder's mail link: mail clients don't open `lapel://` URLs. */
export const renderMembershipPage = () =>
  messagePage({
    status: 200,
    title: 'Renew your membership',
    message: 'Open Lapel on your phone and go to Membership.',
    appLink: MEMBERSHIP_LINK,
  });
