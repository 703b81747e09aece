import { PLAIN_CARD_STYLE } from '@lapel/functions/shared/cards/designs';
import { useEffect } from 'react';
import { Notice, toast } from '../../../components';
import { useOnline } from '../../../data';
import { QuickNoteSheet, useContact, useContactActions } from '../../contacts';
import { describeScan, displayedContactIds } from '../services/exchangeStatus';
import FittedCardFace from './FittedCardFace';

/** Shows the card that `scan` captured and its exchange's progress, above the quick note form. */
export default function ScanResultSheet({ scan, onClose, onViewContact }) {
  const { contactId, isOpen } = scan;
  const contact = useContact(contactId).data;
  const { deleteContacts } = useContactActions();
  const isOnline = useOnline();

  useEffect(() => {
    if (!isOpen) return undefined;
    displayedContactIds.add(contactId);
    return () => {
      displayedContactIds.delete(contactId);
    };
  }, [contactId, isOpen]);

  if (!contact) return null;

  function handleRemove() {
    onClose();
    deleteContacts([contact]).catch(toast.error);
  }

  const canRemove = scan.isNew && scan.outcome?.refusal;
  const action = canRemove
    ? { title: 'Remove', label: 'Remove from contacts', onPress: handleRemove }
    : { title: 'View', label: 'View contact', onPress: onViewContact };

  return (
    <QuickNoteSheet key={scan.id} contactId={contactId} visible={isOpen} onClose={onClose}>
      <FittedCardFace card={contact.card ?? { ...contact, ...PLAIN_CARD_STYLE }} />
      <Notice
        isAnnounced
        message={contact.metAt && `Met at ${contact.metAt}`}
        action={action}
        {...describeScan(scan, { isOnline })}
      />
    </QuickNoteSheet>
  );
}
