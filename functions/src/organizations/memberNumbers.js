import { numberingPath } from '../../shared/paths/organizations.js';

const DIGITS = 5;

// Counting never reaches a number that is longer or has letters in it.
const COUNTABLE = /^\d{1,12}$/;

/**
 * An organization's member numbers, within one transaction. `next()` issues a number, and
 * `reserve(numbers)` makes sure that numbers from elsewhere, such as an import, never are.
 * Call `save()` after the transaction's last read.
 */
export async function openNumbering(tx, orgId) {
  const stored = (await tx.get(numberingPath(orgId)))?.last ?? 0;
  let last = stored;
  return {
    next: () => String(++last).padStart(DIGITS, '0'),
    reserve(numbers) {
      for (const number of numbers) if (COUNTABLE.test(number)) last = Math.max(last, +number);
    },
    save() {
      if (last !== stored) tx.set(numberingPath(orgId), { last });
    },
  };
}
