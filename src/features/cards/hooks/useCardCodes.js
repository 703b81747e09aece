import { buildExchangeUrl } from '@lapel/functions/shared/cards/links';
import { writeCompactVCard } from '@lapel/functions/shared/cards/vCard';
import { useMemo } from 'react';
import { useServices, useUid } from '../../../data';

export const CODE_OPTIONS = [
  { value: 'exchange', label: 'Exchange cards' },
  { value: 'contact', label: 'Contact only' },
];

/** Returns both QR codes by type. The exchange code's `text` is null until `token` has synced. */
export function useCardCodes(card, token) {
  const ownerId = useUid();
  const { publicUrl } = useServices().settings;
  const vCard = useMemo(() => writeCompactVCard(card), [card]);
  return {
    exchange: {
      text: token && buildExchangeUrl({ publicUrl, token, ownerId, name: card.name }),
      label: 'QR code to exchange cards',
      hint: "Any phone camera can scan this. In Lapel, you both get each other's card.",
      caption: 'Scan for my card',
    },
    contact: {
      text: vCard.text,
      label: 'QR code with your contact details',
      hint: vCard.isComplete
        ? "Any phone camera saves you as a contact, even with no signal. You don't get their card."
        : 'Any phone camera saves you as a contact, even with no signal. Only your main details fit.',
      caption: 'Scan to save my contact',
    },
  };
}
