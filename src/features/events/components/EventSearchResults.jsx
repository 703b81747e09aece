import { Text } from '../../../components';
import { useEventSearch } from '../hooks/useEventSearch';
import EventList from './EventList';

function getFootnote({ isLocalOnly, isTruncated }) {
  if (isLocalOnly) return 'Only the events saved on this phone were searched.';
  return isTruncated ? 'There are more matches. Add a word to narrow them down.' : null;
}

export default function EventSearchResults({ text }) {
  const search = useEventSearch(text);
  const footnote = getFootnote(search);
  return (
    <EventList
      events={search.events}
      keyboardDismissMode="on-drag"
      empty={{
        icon: 'search-outline',
        title: 'No events match',
        hint: 'Try a title, a topic or a venue.',
      }}
      footer={
        footnote && (
          <Text variant="secondary" align="center">
            {footnote}
          </Text>
        )
      }
    />
  );
}
