const buildEntry = (name, as, shows) => ({ name, route: 'Home', as, link: '/home', shows });

export default [
  buildEntry('Home', 'ada', 'Because you like'),
  buildEntry('Home, in grace', 'colm', 'Your membership ran out'),
  buildEntry('Home, awaiting approval', 'zoe', 'Staff are reviewing'),
  buildEntry('Home, guest', 'quinn', 'All events'),
];
