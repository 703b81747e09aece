/** The contacts whose exchange is on screen in a sheet, which then shows any refusal itself. */
export const displayedContactIds = new Set();

/**
 * Returns `Notice` props for `scan`, the state kept by `useCardCapture`. `scan.outcome` is the
 * outbox's `{ result }` or `{ refusal }`, and undefined until the server answers.
 */
export function describeScan({ type, isNew, sendsCard, outcome }, { isOnline }) {
  const success = { icon: 'checkmark-circle' };
  if (type === 'contact') {
    return { ...success, title: isNew ? 'Added to your contacts' : 'Already in your contacts' };
  }
  if (outcome?.refusal) {
    return { tone: 'warning', title: outcome.refusal.message, message: 'Ask them for a new code.' };
  }
  if (outcome?.result.isMutual) return { ...success, title: "You have each other's cards" };
  if (outcome) {
    const message = sendsCard
      ? "Yours wasn't sent, because you stopped sharing it with them."
      : "Yours wasn't sent.";
    return { ...success, title: 'You have their card', message };
  }
  if (isOnline)
    return { tone: 'neutral', icon: 'sync-outline', title: 'Saved. Getting their card…' };
  return {
    tone: 'neutral',
    icon: 'cloud-offline-outline',
    title: 'Saved on this phone',
    message: "The rest of their card arrives when you're back online.",
  };
}
