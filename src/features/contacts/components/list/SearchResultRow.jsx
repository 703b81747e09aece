import { buildSnippet } from '@lapel/functions/shared/contacts/searchSnippet';
import { useStableCallback } from '../../../../components';
import { buildResultSubtitle } from '../../services/contactSubtitle';
import { ResultContext } from './searchContexts';
import SearchResultFrame from './SearchResultFrame';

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
  const title = buildSnippet(contact.name, terms);
  const subtitle = buildResultSubtitle(contact, { terms, sortOrder, today });
  return (
    <ResultContext value={{ contact, title, subtitle }}>
      <SearchResultFrame
        hasSubtitle={subtitle !== null}
        isFavorite={contact.favorite}
        isSelected={selectedIds?.has(contact.id)}
        onPress={handlePress}
        onLongPress={handleLongPress}
      />
    </ResultContext>
  );
}
