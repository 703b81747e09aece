import { userPath } from '@lapel/functions/shared/paths/core';
import { useDocument, useUid } from '../../../data';

export function useProfile() {
  const uid = useUid();
  return useDocument(uid ? userPath(uid) : null, { keep: true });
}
