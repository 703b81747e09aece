const buildEntry = (name, as, shows) => ({
  name,
  route: 'Community',
  as,
  link: '/community?pane=directory',
  shows,
});

export default [
  buildEntry('Directory', 'ada', 'Bea Lindqvist'),
  buildEntry('Directory, hidden viewer', 'gus', "You're hidden from the directory."),
  buildEntry('Directory, expired viewer', 'marcus', 'The directory is for members'),
];
