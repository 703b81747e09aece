/** `EmptyState` props, keyed by the list's segment. */
export const EMPTY_STATES = {
  upcoming: {
    icon: 'calendar-outline',
    title: 'No upcoming events yet.',
    hint: "New events appear here as soon as they're published.",
  },
  registered: {
    icon: 'ticket-outline',
    title: "You haven't registered yet",
    hint: 'The events that you register for are kept here, with their tickets.',
  },
  past: {
    icon: 'time-outline',
    title: 'No past events',
    hint: 'Events move here when they end, with their agendas and presentations.',
  },
  drafts: {
    icon: 'create-outline',
    title: 'No drafts',
    hint: 'Only staff can see an event until it is published.',
  },
};

export const EVENT_UNAVAILABLE = {
  icon: 'lock-closed-outline',
  tone: 'neutral',
  title: "This event isn't available",
  hint: "It may be for its organization's members only, or it may have been removed.",
};
