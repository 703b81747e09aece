import { countOf } from '@lapel/functions/shared/text';
import { toast, useDialogs } from '../../../components';
import { useSession } from '../../../data';
import { useUnsentChanges } from './useUnsentChanges';

const questionFor = (unsent) =>
  unsent > 0
    ? {
        title: `${countOf(unsent, "change hasn't", "changes haven't")} been sent`,
        message: "Signing out now deletes whatever hasn't been sent, and it can't be brought back.",
        action: 'Sign out anyway',
      }
    : {
        title: 'Sign out of Lapel?',
        message: 'Your tickets, card and contacts leave this phone until you sign in again.',
        action: 'Sign out',
      };

/** Asks first, since signing out clears everything that this phone holds. */
export function useSignOut() {
  const dialogs = useDialogs();
  const session = useSession();
  const unsent = useUnsentChanges();

  return async () => {
    const isSure = await dialogs.confirm({ ...questionFor(unsent.count), danger: true });
    if (isSure) await session.signOut().catch(toast.error);
  };
}
