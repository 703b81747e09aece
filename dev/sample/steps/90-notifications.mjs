import { notify } from '../../../functions/src/notifications/index.js';
import { makers } from '../organizations.mjs';

export default function addNotifications({ ctx }) {
  return notify(ctx, {
    userIds: ['ada'],
    cause: `welcome/${makers.id}`,
    kind: 'membership',
    title: 'Your membership is approved',
    body: `Welcome to ${makers.name}.`,
    link: '/home',
    orgId: makers.id,
  });
}
