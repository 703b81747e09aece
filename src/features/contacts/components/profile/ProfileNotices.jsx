import { formatDay } from '@lapel/functions/shared/format';
import { useEffect, useEffectEvent, useState } from 'react';
import { Notice, toast } from '../../../../components';
import { useNow } from '../../../../data';
import { useBlockPerson } from '../../../privacy';
import { useContactActions } from '../../hooks/useContactActions';
import { formatChangedFields, hasUnseenCardUpdate } from '../../services/cardUpdates';

export default function ProfileNotices({ person, contact }) {
  const { restoreContacts } = useContactActions();
  const { isBlocked, unblockPerson } = useBlockPerson({ userId: person.id, name: person.name });
  return (
    <>
      {isBlocked && (
        <Notice
          tone="neutral"
          icon="ban-outline"
          message="You blocked this person."
          action={{ title: 'Unblock', onPress: unblockPerson }}
        />
      )}
      {contact?.isRecovered && (
        <Notice
          tone="warning"
          message="You deleted this contact on one device and wrote a note on another, so the note was kept."
          action={{
            title: 'Keep contact',
            onPress: () => restoreContacts([contact]).catch(toast.error),
          }}
        />
      )}
      {contact?.card && <CardUpdateNotice contact={contact} />}
    </>
  );
}

/** Marks a card update as seen, and keeps showing it until the profile is closed. */
function CardUpdateNotice({ contact }) {
  const { updateContact } = useContactActions();
  const now = useNow();
  const [initialSeenAt] = useState(contact.cardSeenAt);
  const { card } = contact;

  const markSeen = useEffectEvent((cardSeenAt) => {
    if (hasUnseenCardUpdate(contact)) updateContact(contact, { cardSeenAt }).catch(toast.error);
  });

  useEffect(() => {
    markSeen(card.changedAt);
  }, [card.changedAt]);

  if (!hasUnseenCardUpdate({ card, cardSeenAt: initialSeenAt })) return null;
  return (
    <Notice
      icon="sparkles-outline"
      title="Card updated"
      message={`${formatChangedFields(card)} · ${formatDay(card.changedAt, now)}`}
    />
  );
}
