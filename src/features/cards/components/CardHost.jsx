import { getContactLink } from '@lapel/functions/shared/contacts/connection';
import { useCallback } from 'react';
import { toast } from '../../../components';
import { useDevice, useOnRefusal, useOutbox } from '../../../data';
import { useOpenLink } from '../../../store';
import { useContacts } from '../../contacts';
import { useMyRegistrations } from '../../events';
import { useMyCard } from '../hooks/useMyCard';
import { displayedContactIds } from '../services/exchangeStatus';

/** Mounted once. Reports refused exchanges, which can come long after the scan. */
export default function CardHost() {
  const { haptics } = useDevice();
  const { discard } = useOutbox();
  const openLink = useOpenLink();

  // These subscriptions mirror what an exchange needs, before the phone goes offline.
  useMyCard();
  useContacts();
  useMyRegistrations();

  const handleRefusal = useCallback(
    ({ id, command, input, text: name, refusal }) => {
      if (command !== 'exchangeCards') return;
      if (displayedContactIds.has(input.ownerId)) {
        haptics.error();
        discard(id);
        return;
      }
      toast.show(`Couldn't get ${name}'s card. ${refusal.message} Your notes are kept.`, {
        action: { title: 'View', onPress: () => openLink(getContactLink(input.ownerId)) },
      });
    },
    [discard, haptics, openLink],
  );
  useOnRefusal(handleRefusal);

  return null;
}
