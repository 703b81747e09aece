import { STAGE_LABELS } from '@lapel/functions/shared/contacts/connection';
import { getDueDate } from '@lapel/functions/shared/contacts/followUps';
import { roleLine } from '@lapel/functions/shared/profile';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Icon, Inline, Pill, Row, SelectionMark } from '../../../../components';
import { space } from '../../../../theme';
import { hasUnseenCardUpdate } from '../../services/cardUpdates';
import { getDueStatus, isFollowUpDue } from '../../services/followUps';
import { ContactSubtitle, ContactTitle } from './ContactRowText';

const MAX_PREVIEW_LENGTH = 120;
const STAGE_TONES = { followUp: 'warning', engaged: 'accent', closed: 'neutral' };

/** Returns the `Pill` props of the most urgent status. The default stage has no pill. */
function getStatus(contact, today) {
  if (isFollowUpDue(contact, today)) return getDueStatus(getDueDate(contact), today);
  if (hasUnseenCardUpdate(contact)) return { label: 'Updated', icon: 'sparkles' };
  if (contact.stage === 'new') return null;
  return { label: STAGE_LABELS[contact.stage], tone: STAGE_TONES[contact.stage] };
}

function getSubtitle(contact, { sortOrder, today }) {
  const notePreview = contact.notes[0]?.text.slice(0, MAX_PREVIEW_LENGTH).replace(/\n+/g, ' ');
  const prefersNote = sortOrder === 'lastNote' || isFollowUpDue(contact, today);
  if (prefersNote && notePreview) return notePreview;
  return roleLine(contact) || contact.emails[0] || contact.phones[0] || notePreview;
}

/** `isSelected` is undefined outside selection mode. */
function ContactRow({ contact, isSelected, isSearchResult, sortOrder, today, onOpen, onToggle }) {
  const { id, name, photoUrl, favorite } = contact;
  const isSelecting = isSelected !== undefined;
  const status = getStatus(contact, today);

  const leading = (
    <>
      {isSelecting && <SelectionMark isSelected={isSelected} />}
      <Avatar id={id} name={name} photoUrl={photoUrl} />
    </>
  );
  // A search result gives its full width to the matched line.
  const trailing = !isSearchResult && (favorite || status) && (
    <Inline style={styles.trailing}>
      {favorite && <Icon name="star" size={15} tone="accent" />}
      {status && <Pill {...status} />}
    </Inline>
  );

  return (
    <Row
      testID="contact-row"
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      accessibilityHint={favorite ? 'Favorite' : undefined}
      leading={leading}
      title={<ContactTitle name={name} />}
      subtitle={
        <ContactSubtitle
          contact={contact}
          defaultText={getSubtitle(contact, { sortOrder, today })}
        />
      }
      trailing={trailing}
      onPress={() => (isSelecting ? onToggle(id) : onOpen(id))}
      onLongPress={() => onToggle(id)}
    />
  );
}

export default memo(ContactRow);

const styles = StyleSheet.create({
  // The margin keeps the pill clear of the jump index.
  trailing: { flexShrink: 1, marginRight: space.sm },
});
