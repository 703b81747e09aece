// vCard 2.1, 3.0 and 4.0 and MECARD input, and vCard 3.0 output.
export { readMeCard } from './readMeCard.js';
export { isVCardText, parseVCards, readVCards } from './readVCards.js';
export { VCARD_MIME_TYPE, writeVCard } from './writeVCard.js';
