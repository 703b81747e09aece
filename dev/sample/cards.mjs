import { ACCENT_PRESETS } from '../../functions/shared/cards/designs.js';
import { CARD_TOKEN_LENGTH } from '../../functions/shared/cards/links.js';
import { northshore } from './organizations.mjs';

/** A fixed token, so that the catalog can open a sample card by its link. */
export const getSampleToken = (uid) => uid.padEnd(CARD_TOKEN_LENGTH, '0');

const createEntries = (value) => (value ? [{ value, isShown: true }] : []);

const createSettings = ({ color, email, phone, ...fields }) => ({
  ...fields,
  accent: ACCENT_PRESETS.find(({ label }) => label === color).value,
  emails: createEntries(email),
  phones: createEntries(phone),
});

const badgeOrgId = northshore.id;

export const sampleCardSettings = {
  ada: createSettings({
    design: 'orbit',
    color: 'Teal',
    email: 'ada@harbor.example',
    phone: '+1 202 555 0142',
    pronouns: 'she/her',
    badgeOrgId,
  }),
  mei: createSettings({
    design: 'mosaic',
    color: 'Blue',
    email: 'mei@metrotransit.example',
    phone: '+1 202 555 0118',
    badgeOrgId,
  }),
  alvaro: createSettings({
    design: 'halo',
    color: 'Amber',
    email: 'alvaro@metrotransit.example',
    phone: '+1 202 555 0173',
    pronouns: 'he/him',
  }),
  bea: createSettings({
    design: 'tailor',
    color: 'Berry',
    email: 'bea@fjord.example',
    phone: '+1 202 555 0109',
    badgeOrgId,
  }),
  chloe: createSettings({
    design: 'paper',
    color: 'Brick',
    email: 'chloe@ateliervert.example',
    website: 'https://ateliervert.example',
    badgeOrgId,
  }),
  soren: createSettings({
    design: 'tide',
    color: 'Blue',
    email: 'soren@northshore.example',
    phone: '+1 202 555 0151',
  }),
  petra: createSettings({
    design: 'halo',
    color: 'Violet',
    email: 'petra@studionova.example',
    phone: '+1 202 555 0186',
    badgeOrgId,
  }),
  nora: createSettings({
    design: 'mosaic',
    color: 'Teal',
    email: 'nora@northshore.example',
    phone: '+1 202 555 0100',
    badgeOrgId,
  }),
};

export const sampleReplies = [
  {
    name: 'Imani Brooks',
    company: 'Alder Bay Chamber of Commerce',
    email: 'imani@alderbay.example',
    phone: '(202) 555-0129',
    message: 'We spoke after your talk. Could you show our board the school street results?',
    hoursAgo: 3,
  },
  {
    name: 'Paolo Ricci',
    company: '',
    email: 'paolo@ricci.example',
    phone: '',
    message: '',
    hoursAgo: 30,
  },
];
