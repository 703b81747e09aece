import { STAGE_LABELS } from '@lapel/functions/shared/contacts/connection';
import { getDueDate } from '@lapel/functions/shared/contacts/followUps';
import { findMatchedLine } from '@lapel/functions/shared/contacts/searchSnippet';
import { roleLine } from '@lapel/functions/shared/profile';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, Icon, Pill, Row } from '../../../../components';
import { space } from '../../../../theme';
import { hasUnseenCardUpdate } from '../../services/cardUpdates';
import { getDueStatus, isFollowUpDue } from '../../services/followUps';
import HighlightedText from './HighlightedText';

const MAX_PREVIEW_LENGTH = 120;
const STAGE_TONES = { followUp: 'warning', engaged: 'accent', closed: 'neutral' };
const MATCH_PREFIXES = { tags: 'Tags: ', metAt: 'Met at ', note: 'Note: ' };

/** Returns the `Pill` props of the most urgent status. The default stage has no pill. */
function getStatus(contact, today) {
  if (isFollowUpDue(contact, today)) return getDueStatus(getDueDate(contact), today);
  if (hasUnseenCardUpdate(contact)) return { label: 'Updated', icon: 'sparkles' };
  if (contact.stage === 'new') return null;
  return { label: STAGE_LABELS[contact.stage], tone: STAGE_TONES[contact.stage] };
}

function getSubtitle(contact, { sortOrder, today }) {
  const notePreview = contact.notes[0]?.text.slice(0, MAX_PREVIEW_LENGTH).replace(/\s+/g, ' ');
  const prefersNote = sortOrder === 'lastNote' || isFollowUpDue(contact, today);
  if (prefersNote && notePreview) return notePreview;
  return roleLine(contact) || contact.emails[0] || contact.phones[0] || notePreview;
}

function renderMatchedLine(contact, searchTerms) {
  const line = findMatchedLine(contact, searchTerms);
  if (!line) return roleLine(contact);
  return (
    <HighlightedText
      variant="secondary"
      prefix={MATCH_PREFIXES[line.field]}
      text={line.text}
      terms={searchTerms}
    />
  );
}

/** `isSelected` is undefined outside selection mode, and `searchTerms` is null outside a search. */
function ContactRow({ contact, isSelected, searchTerms, sortOrder, today, onOpen, onToggle }) {
  const { id, name, photoUrl, favorite } = contact;
  const isSelecting = isSelected !== undefined;
  const status = getStatus(contact, today);

  const textProps = searchTerms
    ? {
        title: <HighlightedText variant="rowTitle" text={name} terms={searchTerms} />,
        subtitle: renderMatchedLine(contact, searchTerms),
      }
    : { title: name, subtitle: getSubtitle(contact, { sortOrder, today }) };

  // A search result gives its full width to the matched line.
  const trailing = !searchTerms && (favorite || status) && (
    <View style={styles.trailing}>
      {favorite && <Icon name="star" size={15} tone="accent" />}
      {status && <Pill {...status} />}
    </View>
  );

  return (
    <Row
      {...textProps}
      testID="contact-row"
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      accessibilityHint={favorite ? 'Favorite' : undefined}
      leading={
        <>
          {isSelecting && (
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              tone={isSelected ? 'accent' : 'track'}
            />
          )}
          <Avatar id={id} name={name} photoUrl={photoUrl} />
        </>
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
  trailing: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginRight: space.sm,
  },
});
