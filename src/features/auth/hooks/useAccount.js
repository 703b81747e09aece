import { accountPath } from '@lapel/functions/shared/paths/core';
import { useDocument, useUid } from '../../../data';

/** The server's record of whoever is signed in, with the address that they proved. */
export function useAccount() {
  const uid = useUid();
  return useDocument(uid ? accountPath(uid) : null, { keep: true });
}
