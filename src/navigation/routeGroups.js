import { routes } from './routes';

const TAB_ORDER = ['Home', 'Events', 'Community', 'Messages', 'Membership', 'Me'];

const withAccess = (...levels) => routes.filter((route) => levels.includes(route.access));

export const signedOutRoutes = withAccess('signedOut');
export const setupRoutes = withAccess('setup');
export const stackRoutes = withAccess('person', 'member', 'staff').filter((route) => !route.tab);
export const tabRoutes = TAB_ORDER.flatMap((name) => routes.filter((route) => route.name === name));
