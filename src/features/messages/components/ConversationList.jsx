import { QueryList } from '../../../components';
import { useNow } from '../../../data';
import { filterListItems } from '../services/conversationList';
import ConversationRow from './ConversationRow';

const NO_MATCHES = {
  icon: 'search-outline',
  title: 'No matches',
  hint: 'Try another name or word.',
};

/** `conversations` is the result of `useConversations`. */
export default function ConversationList({ conversations, filter, searchText, empty }) {
  const now = useNow();
  const items = filterListItems(conversations.data, { filter, searchText });
  return (
    <QueryList
      query={{ ...conversations, data: items }}
      row={ConversationRow}
      rowProps={{ now }}
      empty={searchText.trim() ? NO_MATCHES : empty}
      keyboardDismissMode="on-drag"
    />
  );
}
