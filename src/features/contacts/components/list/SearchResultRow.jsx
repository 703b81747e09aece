import { buildSnippet, findMatchedLine } from '@lapel/functions/shared/contacts/searchSnippet';
import { createContext, useContext } from 'react';
import { Avatar, Text, useStableCallback } from '../../../../components';
import { useTheme } from '../../../../theme';
import { getContactSubtitle } from '../../services/contactSubtitle';
import ContactRowFrame from './ContactRowFrame';

const MATCH_PREFIXES = { tags: 'Tags: ', metAt: 'Met at ', note: 'Note: ' };

const ResultContext = createContext(null);

// These read the result from context, so a keystroke renders them without the memoized frame.
const ROW_CONTENT = {
  avatar: <ResultAvatar />,
  title: <ResultTitle />,
  subtitle: <ResultSubtitle />,
};

export default function SearchResultRow({
  item: contact,
  terms,
  selectedIds,
  sortOrder,
  today,
  onPress,
  onLongPress,
}) {
  const handlePress = useStableCallback(() => onPress(contact.id));
  const handleLongPress = useStableCallback(() => onLongPress(contact.id));
  return (
    <ResultContext value={{ contact, terms, sortOrder, today }}>
      <ContactRowFrame
        {...ROW_CONTENT}
        isFavorite={contact.favorite}
        isSelected={selectedIds?.has(contact.id)}
        onPress={handlePress}
        onLongPress={handleLongPress}
      />
    </ResultContext>
  );
}

function ResultAvatar() {
  const { id, name, photoUrl } = useContext(ResultContext).contact;
  return <Avatar id={id} name={name} photoUrl={photoUrl} />;
}

function ResultTitle() {
  const { contact, terms } = useContext(ResultContext);
  const { isLargeText } = useTheme();
  return (
    <Text variant="rowTitle" align="left" numberOfLines={isLargeText ? 2 : 1}>
      {renderSnippet(contact.name, terms, 'rowTitle')}
    </Text>
  );
}

function ResultSubtitle() {
  const { contact, terms, sortOrder, today } = useContext(ResultContext);
  const { isLargeText } = useTheme();
  const line = findMatchedLine(contact, terms);
  const content = line
    ? renderSnippet(line.text, terms, 'secondary')
    : getContactSubtitle(contact, { sortOrder, today });
  if (!content) return null;
  return (
    <Text variant="secondary" align="left" numberOfLines={isLargeText ? 2 : 1}>
      {MATCH_PREFIXES[line?.field]}
      {content}
    </Text>
  );
}

function renderSnippet(text, terms, variant) {
  return buildSnippet(text, terms).map((segment, index) => {
    if (!segment.isMatch) return segment.text;
    return (
      <Text key={index} variant={variant} weight="bold" tone="accent">
        {segment.text}
      </Text>
    );
  });
}
