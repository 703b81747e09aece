import { orgPath } from '../../shared/paths/core.js';
import { buildStaffQuery } from '../../shared/queries/organizations.js';
import { REPORT_REASON_LABELS, REPORTS_LINK } from '../../shared/reports.js';
import { notify } from '../notifications/index.js';

/** Notifies once for each message, however many reports it gets. The text names nobody. */
export async function notifyStaffOfReport({ before, after: report }, ctx) {
  if (before?.status || report?.status !== 'open') return;
  const { orgId, conversationId, messageId, reason, message } = report;
  const [org, staffMemberships] = await Promise.all([
    ctx.store.get(orgPath(orgId)),
    ctx.store.find(buildStaffQuery({ orgId })),
  ]);
  const staffIds = staffMemberships.map((membership) => membership.userId);

  await notify(ctx, {
    userIds: staffIds.filter((userId) => userId !== message.senderId),
    cause: `report/${conversationId}/${messageId}`,
    kind: 'staff',
    title: 'A message was reported',
    body: `${REPORT_REASON_LABELS[reason]} · ${org.name}`,
    link: REPORTS_LINK,
    orgId,
  });
}
