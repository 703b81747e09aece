import { getContactLink } from '@lapel/functions/shared/contacts/connection';
import { MINUTE } from '@lapel/functions/shared/dates';
import { buildRecentHoldersQuery } from '@lapel/functions/shared/queries/cards';
import { useState } from 'react';
import { Avatar, Button, IconButton, Inline, Row, useAnnouncement } from '../../../components';
import { useCollection, useNow, useUid } from '../../../data';
import { QuickNoteSheet, useContact } from '../../contacts';
import { useQuietLink } from '../../notifications';

const VISIBLE_DURATION_MS = 5 * MINUTE;

/** Returns the holder who has just scanned the user's code or opened their link, or null. */
function useRecentHolder() {
  const ownerId = useUid();
  const now = useNow();
  const holder = useCollection(buildRecentHoldersQuery({ ownerId, status: 'active', limit: 1 }))
    .data?.[0];
  const isRecent = holder?.via === 'link' && now - holder.sharedAt < VISIBLE_DURATION_MS;
  return isRecent ? holder : null;
}

/** A row and not a sheet, so that the code stays visible for the next person in line. */
export default function RecentScanRow() {
  const holder = useRecentHolder();
  const contact = useContact(holder?.id).data;
  const [dismissedSharedAt, setDismissedSharedAt] = useState(null);
  const [note, setNote] = useState({ contactId: null, isOpen: false });
  useQuietLink(holder && getContactLink(holder.id));
  useAnnouncement(holder && `${holder.name} just got your card`);

  const actions = (
    <Inline gap={0}>
      {contact ? (
        <Button
          kind="tinted"
          size="small"
          title="Add a note"
          onPress={() => setNote({ contactId: contact.id, isOpen: true })}
        />
      ) : null}
      <IconButton
        icon="close"
        size={20}
        label="Dismiss"
        onPress={() => setDismissedSharedAt(holder.sharedAt)}
      />
    </Inline>
  );
  return (
    <>
      {holder && holder.sharedAt !== dismissedSharedAt && (
        <Row
          leading={
            <Avatar id={holder.id} name={holder.name} photoUrl={contact?.photoUrl} size={40} />
          }
          title={holder.name}
          subtitle="Just got your card"
          subtitleTone="accent"
          trailing={actions}
        />
      )}
      <QuickNoteSheet
        contactId={note.contactId}
        visible={note.isOpen}
        onClose={() => setNote({ ...note, isOpen: false })}
      />
    </>
  );
}
