import { writeCardVCard } from '@lapel/functions/shared/cards/vCard';
import { cardLink } from '@lapel/functions/shared/links';
import { VCARD_MIME_TYPE } from '@lapel/functions/shared/vcard';
import { useState } from 'react';
import { toast, useCopyText } from '../../../components';
import { useCommandQuery, useDevice, useOnline, useServices } from '../../../data';
import { useProfile } from '../../profile';

/** Returns `loadPhoto()`, which resolves the base64 of `photoUrl`, or undefined if unavailable. */
function usePhotoLoader(photoUrl) {
  const isOnline = useOnline();
  const profile = useProfile().data;
  // A photo's upload precedes the profile write in the outbox.
  const isUploaded = Boolean(photoUrl) && !profile?.isPending;
  const photo = useCommandQuery('getCardPhoto', photoUrl && { photoUrl }, {
    mirror: true,
    staleTime: Infinity,
    enabled: isUploaded,
  });

  return async function loadPhoto() {
    if (photo.data || !isUploaded || !isOnline) return photo.data?.base64;
    const { data } = await photo.refetch();
    return data?.base64;
  };
}

export function useCardSharing(card, token) {
  const device = useDevice();
  const copyText = useCopyText();
  const { publicUrl } = useServices().settings;
  const loadPhoto = usePhotoLoader(card.photoUrl);
  const [isLoadingPhoto, setIsLoadingPhoto] = useState(false);
  const url = `${publicUrl}${cardLink(token)}`;

  function shareLink() {
    const title = `${card.name}'s business card`;
    return device.share.text({ title, message: `${title}: ${url}` });
  }

  async function shareVCard() {
    setIsLoadingPhoto(true);
    const photoBase64 = await loadPhoto();
    setIsLoadingPhoto(false);
    if (card.photoUrl && !photoBase64) {
      toast.show("Your photo couldn't be loaded, so this file goes without it.");
    }
    const text = writeCardVCard(card, photoBase64);
    await device.share.file({ name: `${card.name}.vcf`, mimeType: VCARD_MIME_TYPE, text });
  }

  return {
    isLoadingPhoto,
    shareLink: () => shareLink().catch(toast.error),
    copyLink: () => copyText(url, 'Link copied.'),
    shareVCard: () => shareVCard().catch(toast.error),
  };
}
