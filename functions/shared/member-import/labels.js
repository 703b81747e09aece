import { formatDate } from '../format.js';
import { countOf } from '../text.js';

/** "Student · until 4 Mar 2027". Without `expiryDate`, the term starts on acceptance. */
export function formatOfferTerm({ tier, expiryDate, periodMonths }) {
  if (expiryDate) return `${tier} · until ${formatDate(expiryDate)}`;
  return periodMonths ? `${tier} · ${countOf(periodMonths, 'month')}` : tier;
}
