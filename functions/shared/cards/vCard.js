import { writeVCard } from '../vcard/index.js';
import { listCardUrls } from './card.js';

// QR version 18 (89 modules a side), which a camera still resolves on a phone's screen.
const MAX_QR_BYTES = 560;

/** The whole card, for a .vcf file. */
export function writeCardVCard(card, photoBase64) {
  const { name, company, jobTitle, emails, phones } = card;
  return writeVCard({
    name,
    company,
    jobTitle,
    emails,
    phones,
    urls: listCardUrls(card),
    photoBase64,
  });
}

const fitsInQrCode = (text) => new TextEncoder().encode(text).length <= MAX_QR_BYTES;

/** Lists `card`, then ever smaller versions of it, dropping the least important detail first. */
function listReductions(card) {
  const reductions = [card];
  const addReduction = (changes) => reductions.push({ ...reductions.at(-1), ...changes });
  for (let count = card.socialLinks.length - 1; count >= 0; count -= 1) {
    addReduction({ socialLinks: card.socialLinks.slice(0, count) });
  }
  addReduction({ website: '' });
  addReduction({ emails: card.emails.slice(0, 1), phones: card.phones.slice(0, 1) });
  addReduction({ jobTitle: '' });
  addReduction({ company: '' });
  return reductions;
}

/** Returns the vCard `text` for a QR code. `isComplete` is false if details were left out to fit. */
export function writeCompactVCard(card) {
  const candidates = listReductions(card).map((reduction) => writeCardVCard(reduction));
  const text = candidates.find(fitsInQrCode) ?? candidates.at(-1);
  return { text, isComplete: text === candidates[0] };
}
