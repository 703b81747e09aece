import agenda from '../features/agenda/routes';
import auth from '../features/auth/routes';
import cards from '../features/cards/routes';
import checkin from '../features/checkin/routes';
import community from '../features/community/routes';
import contactFiles from '../features/contact-files/routes';
import contacts from '../features/contacts/routes';
import events from '../features/events/routes';
import home from '../features/home/routes';
import memberImport from '../features/member-import/routes';
import membership from '../features/membership/routes';
import messages from '../features/messages/routes';
import moderation from '../features/moderation/routes';
import news from '../features/news/routes';
import notifications from '../features/notifications/routes';
import organizations from '../features/organizations/routes';
import payments from '../features/payments/routes';
import privacy from '../features/privacy/routes';
import profile from '../features/profile/routes';
import roster from '../features/roster/routes';
import settings from '../features/settings/routes';
import tickets from '../features/tickets/routes';

export const routes = [
  agenda,
  auth,
  cards,
  checkin,
  community,
  contactFiles,
  contacts,
  events,
  home,
  memberImport,
  membership,
  messages,
  moderation,
  news,
  notifications,
  organizations,
  payments,
  privacy,
  profile,
  roster,
  settings,
  tickets,
].flat();
