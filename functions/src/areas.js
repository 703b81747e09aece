import { area as agenda } from './agenda/index.js';
import { area as auth } from './auth/index.js';
import { area as cards } from './cards/index.js';
import { area as checkin } from './checkin/index.js';
import { area as contactFiles } from './contact-files/index.js';
import { area as contacts } from './contacts/index.js';
import { area as directory } from './directory/index.js';
import { area as events } from './events/index.js';
import { area as images } from './images/index.js';
import { area as memberImport } from './member-import/index.js';
import { area as membership } from './membership/index.js';
import { area as messages } from './messages/index.js';
import { area as moderation } from './moderation/index.js';
import { area as news } from './news/index.js';
import { area as notifications } from './notifications/index.js';
import { area as organizations } from './organizations/index.js';
import { area as payments } from './payments/index.js';
import { area as privacy } from './privacy/index.js';
import { area as profile } from './profile/index.js';
import { area as roster } from './roster/index.js';
import { area as tickets } from './tickets/index.js';

export const areas = {
  agenda,
  auth,
  cards,
  checkin,
  contactFiles,
  contacts,
  directory,
  events,
  images,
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
  tickets,
};
