import { useRef, useState } from 'react';
import { View } from 'react-native';
import { Screen } from '../../../components';
import { space, themedStyles } from '../../../theme';
import { useComposerTarget } from '../hooks/useComposerTarget';
import { useConversation } from '../hooks/useConversation';
import { useMessageMenu } from '../hooks/useMessageMenu';
import { usePresence } from '../hooks/usePresence';
import { useReadMarker } from '../hooks/useReadMarker';
import { useThreadMessages } from '../hooks/useThreadMessages';
import { useThreadScroll } from '../hooks/useThreadScroll';
import MessageComposer from './MessageComposer';
import EmptyThread from './EmptyThread';
import MessageList from './MessageList';
import ReportSheet from './ReportSheet';
import ThreadHeader from './ThreadHeader';
import ThreadRestriction from './ThreadRestriction';

/** The screen of any conversation. `peerProfile` names a direct chat that doesn't exist yet. */
export default function Thread({ conversationId, peerProfile }) {
  const styles = useStyles();
  const listRef = useRef(null);
  const inputRef = useRef(null);
  const [reportedMessage, setReportedMessage] = useState(null);

  const conversation = useConversation(conversationId, peerProfile);
  const { query, rows } = useThreadMessages(conversation);
  const scroll = useThreadScroll({ listRef, rows, query });
  const target = useComposerTarget({ conversationId, rows, inputRef });
  const openMessageMenu = useMessageMenu({
    conversation,
    onReply: target.startReply,
    onEdit: target.startEdit,
    onReport: setReportedMessage,
  });
  useReadMarker(conversation, query);
  usePresence(conversation);

  const hasRows = rows.length > 0;

  function renderContent() {
    if (hasRows) {
      return (
        <MessageList
          listRef={listRef}
          conversation={conversation}
          rows={rows}
          query={query}
          scroll={scroll}
          onReply={target.startReply}
          onOpenMenu={openMessageMenu}
        />
      );
    }
    if (conversation.restriction) return <ThreadRestriction conversation={conversation} />;
    return <EmptyThread conversation={conversation} query={query} />;
  }

  function renderFooter() {
    if (conversation.canPost) {
      return (
        <MessageComposer
          inputRef={inputRef}
          conversation={conversation}
          target={target}
          onSent={scroll.scrollToLatest}
        />
      );
    }
    return hasRows ? <ThreadRestriction conversation={conversation} isCompact /> : null;
  }

  return (
    <Screen
      header={<ThreadHeader conversation={conversation} />}
      footer={renderFooter()}
      gutter={space.md}
      offlineNote="Messages will send when you're back."
    >
      <View style={styles.content}>{renderContent()}</View>
      <ReportSheet message={reportedMessage} onClose={() => setReportedMessage(null)} />
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  content: { flex: 1, backgroundColor: colors.chatGround },
}));
