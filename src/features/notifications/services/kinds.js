export const KINDS = {
  message: { icon: 'chatbubble-outline', label: 'Messages', hint: 'Direct and group chats' },
  card: {
    icon: 'swap-horizontal-outline',
    label: 'Card exchanges',
    hint: 'When someone scans your card',
  },
  followUp: { icon: 'alarm-outline', label: 'Follow-ups', hint: "On the morning they're due" },
  post: { icon: 'megaphone-outline', label: 'News', hint: 'Announcements and newsletters' },
  event: { icon: 'calendar-outline', label: 'Events', hint: 'Reminders and changes of plan' },
  ticket: { icon: 'ticket-outline', label: 'Tickets', hint: 'Confirmations and refunds' },
  membership: { icon: 'card-outline', label: 'Membership', hint: 'Approvals and renewals' },
  staff: {
    icon: 'shield-checkmark-outline',
    label: 'Staff tasks',
    hint: 'Join requests and reports',
  },
};

export const KIND_GROUPS = [
  { title: 'People', kinds: ['message', 'card', 'followUp'] },
  { title: 'Your organizations', kinds: ['post', 'event', 'ticket', 'membership', 'staff'] },
];

/** A newer server may send a kind that this version of the app doesn't know. */
export const iconFor = (kind) => KINDS[kind]?.icon ?? 'notifications-outline';
