import { useEffect, useEffectEvent } from 'react';
import { toast } from '../../../components';
import { useContactActions } from './useContactActions';

/** A contact saved from the directory copies a photo path, which expires when the photo changes. */
export function useProfilePhotoSync(contact, freshProfile) {
  const { updateContact } = useContactActions();
  const currentPhotoUrl = freshProfile?.photoUrl;

  const savePhotoUrl = useEffectEvent((photoUrl) => {
    if (contact && !contact.card) updateContact(contact, { photoUrl }).catch(toast.error);
  });

  useEffect(() => {
    if (currentPhotoUrl !== undefined) savePhotoUrl(currentPhotoUrl);
  }, [currentPhotoUrl]);
}
