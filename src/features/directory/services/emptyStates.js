export const NO_MATCHES = {
  icon: 'search-outline',
  title: 'No members match',
  hint: 'Try another name, company or interest.',
};

export const NO_MEMBERS = {
  icon: 'people-outline',
  title: 'No one here yet',
  hint: 'Members appear here when they choose to be listed.',
};
