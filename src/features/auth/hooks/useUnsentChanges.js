import { useOutbox } from '../../../data';

// Bookkeeping, such as a read marker, is nothing that a person would miss.
const wouldBeMissed = ({ quiet, text, isStalled }) => !quiet || isStalled || Boolean(text);

/** What signing out would lose. */
export function useUnsentChanges() {
  const outbox = useOutbox();
  const waiting = outbox.waiting.filter(wouldBeMissed);
  const refused = outbox.refused.filter(wouldBeMissed);
  return { waiting, refused, count: waiting.length + refused.length };
}
