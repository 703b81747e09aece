import { useEffect } from 'react';
import { toast } from '../../../components';
import { useSession } from '../../../data';
import { useAccount } from './useAccount';

/** Clears this phone once the account is deleted, here or on another phone. Returns true from then on. */
export function useSignOutOnDeletion() {
  const session = useSession();
  const account = useAccount();
  const isDeleted = account.isFresh && account.data === null;

  useEffect(() => {
    if (!isDeleted) return;
    session.signOut().then(() => toast.show('Your account has been deleted.'), toast.error);
  }, [isDeleted, session]);

  return isDeleted;
}
