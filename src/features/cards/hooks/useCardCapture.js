import { NOT_SHARED_MESSAGE } from '@lapel/functions/shared/cards/card';
import { dateIn } from '@lapel/functions/shared/dates';
import { getConnectionPath } from '@lapel/functions/shared/paths/contacts';
import { refuse } from '@lapel/functions/shared/refusal';
import { useState } from 'react';
import { newId, useData } from '../../../data';
import { useContactActions, useContacts } from '../../contacts';
import { useAttendingNow } from '../../events';
import { useHiddenIds } from '../../privacy';
import { buildMergedFields, findScannedContact } from '../services/scannedContact';

function buildMeetingFields(event) {
  const metOn = dateIn(undefined, Date.now());
  return event ? { metOn, metAt: event.title, metAtEventId: event.eventId } : { metOn };
}

/**
 * Turns a received card into a contact without waiting for the network. `scan` is the state of
 * the latest one, for `ScanResultSheet`.
 */
export function useCardCapture() {
  const data = useData();
  const contactActions = useContactActions();
  const { data: contacts = [] } = useContacts();
  const hiddenIds = useHiddenIds();
  const event = useAttendingNow();
  const [scan, setScan] = useState(null);

  function openScan(fields) {
    const scanId = newId();
    setScan({ ...fields, id: scanId, isOpen: true });
    return scanId;
  }

  function updateScan(scanId, fields) {
    setScan((current) => (current.id === scanId ? { ...current, ...fields } : current));
  }

  /** Adds the contact if it is missing. An `existing` one keeps where it was first met. */
  async function recordMeeting(existing, identity, meeting) {
    if (!existing) {
      await contactActions.addContact({ ...identity, ...meeting });
    } else if (meeting.metAt && !existing.metAt) {
      await contactActions.updateContact(existing, meeting);
    }
  }

  async function exchangeCards({ token, ownerId, name, sendsCard }) {
    if (hiddenIds.has(ownerId)) refuse('notShared', NOT_SHARED_MESSAGE);
    const existing = contacts.find((contact) => contact.id === ownerId);
    const meeting = buildMeetingFields(event);
    const scanId = openScan({ type: 'exchange', contactId: ownerId, isNew: !existing, sendsCard });
    const eventIds = event && { orgId: event.orgId, eventId: event.eventId };
    const input = { token, ownerId, sendsCard, metOn: meeting.metOn, event: eventIds };
    // An exchange that ran after the contact's deletion would create it again.
    const orderKey = getConnectionPath(data.uid, ownerId);
    const options = { label: 'Card exchange', text: name, quiet: true, orderKey };

    try {
      // The contact is a separate write, so that it and its notes outlive a refused exchange.
      const [, operation] = await Promise.all([
        recordMeeting(existing, { contactUserId: ownerId, name }, meeting),
        data.enqueue('exchangeCards', input, options),
      ]);
      operation.settled.then((outcome) => updateScan(scanId, { outcome }));
    } catch (error) {
      updateScan(scanId, { isOpen: false });
      throw error;
    }
  }

  /** Saves the `details` and `notes` of a vCard or MECARD. */
  async function saveContact({ details, notes }) {
    const existing = findScannedContact(contacts, details);
    if (existing) {
      // A held card stays current by itself, and a copy of its details would not.
      if (!existing.card)
        await contactActions.updateContact(existing, buildMergedFields(existing, details));
      openScan({ type: 'contact', contactId: existing.id, isNew: false });
      return;
    }
    const contactId = await contactActions.addContact({ ...details, ...buildMeetingFields(event) });
    openScan({ type: 'contact', contactId, isNew: true });
    for (const text of notes) {
      await contactActions.addNote({ id: contactId, name: details.name }, { kind: 'note', text });
    }
  }

  const closeScan = () => updateScan(scan.id, { isOpen: false });

  return { scan, exchangeCards, saveContact, closeScan };
}
