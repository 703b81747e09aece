import { countOf } from '@lapel/functions/shared/text';
import { toast, useDialogs } from '../../../components';
import { useOutbox, useSession } from '../../../data';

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
  const { operations } = useOutbox();

  return async () => {
    const isSure = await dialogs.confirm({ ...questionFor(operations.length), danger: true });
    if (isSure) await session.signOut().catch(toast.error);
  };
}
