export const NO_ATTENDEES = {
  icon: 'people-outline',
  title: 'No attendees yet',
  hint: 'People show here as they register.',
};

export const NO_MATCHES = {
  icon: 'search-outline',
  title: 'Nobody matches',
  hint: 'Try another name, email or filter.',
};

export const NO_TICKETS = {
  icon: 'bar-chart-outline',
  title: 'No tickets yet',
  hint: 'Share the event. Sales and arrivals show here as people register.',
};

export const EVENT_MISSING = {
  icon: 'calendar-outline',
  tone: 'neutral',
  title: "This event isn't available",
  hint: 'It may have been deleted.',
};

export const NOT_ON_LIST = {
  icon: 'search-outline',
  title: 'Not on the guest list',
  hint: 'Try their email, or the name of the person who registered.',
};
