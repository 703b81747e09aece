import { STAGE_LABELS } from '@lapel/functions/shared/contacts/connection';
import { getDueDate } from '@lapel/functions/shared/contacts/followUps';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Icon, Inline, Pill } from '../../../../components';
import { space } from '../../../../theme';
import { hasUnseenCardUpdate } from '../../services/cardUpdates';
import { getContactSubtitle } from '../../services/contactSubtitle';
import { getDueStatus, isFollowUpDue } from '../../services/followUps';
import ContactRowFrame from './ContactRowFrame';

const STAGE_TONES = { followUp: 'warning', engaged: 'accent', closed: 'neutral' };

/** Returns the `Pill` props of the most urgent status. The default stage has no pill. */
function getStatus(contact, today) {
  if (isFollowUpDue(contact, today)) return getDueStatus(getDueDate(contact), today);
  if (hasUnseenCardUpdate(contact)) return { label: 'Updated', icon: 'sparkles' };
  if (contact.stage === 'new') return null;
  return { label: STAGE_LABELS[contact.stage], tone: STAGE_TONES[contact.stage] };
}

function ContactRow({ contact, isSelected, sortOrder, today, onPress, onLongPress }) {
  const { id, name, photoUrl, favorite } = contact;
  const status = getStatus(contact, today);
  const trailing = (favorite || status) && (
    <Inline style={styles.trailing}>
      {favorite && <Icon name="star" size={15} tone="accent" />}
      {status && <Pill {...status} />}
    </Inline>
  );

  return (
    <ContactRowFrame
      isFavorite={favorite}
      isSelected={isSelected}
      avatar={<Avatar id={id} name={name} photoUrl={photoUrl} />}
      title={name}
      subtitle={getContactSubtitle(contact, { sortOrder, today })}
      trailing={trailing}
      onPress={() => onPress(id)}
      onLongPress={() => onLongPress(id)}
    />
  );
}

export default memo(ContactRow);

const styles = StyleSheet.create({
  // The margin keeps the pill clear of the jump index.
  trailing: { flexShrink: 1, marginRight: space.sm },
});
