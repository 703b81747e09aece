import { formatDay } from '@lapel/functions/shared/format';
import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { IconButton, ImageViewer, Spinner, useStableCallback } from '../../../components';
import { useNow, useUid } from '../../../data';
import { space, themedStyles } from '../../../theme';
import MessageRow from './MessageRow';
import SharedCardSheet from './SharedCardSheet';

// A new message scrolls into view only for a reader who is already at the end.
const MAINTAIN_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

/** The list is inverted, so an older page is appended and moves nothing that is on screen. */
export default function MessageList({
  listRef,
  conversation,
  rows,
  query,
  scroll,
  onReply,
  onOpenMenu,
}) {
  const styles = useStyles();
  const uid = useUid();
  const now = useNow();
  const [openedMessageId, setOpenedMessageId] = useState(null);
  const handleReply = useStableCallback(onReply);
  const handleOpenMenu = useStableCallback(onOpenMenu);

  const openedMessage = rows.find((row) => row.id === openedMessageId)?.message;
  const closeAttachment = () => setOpenedMessageId(null);

  function loadOlderMessages() {
    if (query.hasMore && !query.isLoadingMore) query.loadMore();
  }

  function renderRow({ item }) {
    const isOutgoing = item.message.senderId === uid;
    return (
      <MessageRow
        message={item.message}
        quote={item.quote}
        dayLabel={item.isFirstOfDay ? formatDay(item.message.sentAt, now) : null}
        unreadCount={item.unreadCount}
        isOutgoing={isOutgoing}
        isFirstOfSequence={item.isFirstOfSequence}
        isHighlighted={item.id === scroll.highlightedId}
        showsSender={!isOutgoing && conversation.kind !== 'direct'}
        canPost={conversation.canPost}
        onReply={handleReply}
        onOpenMenu={handleOpenMenu}
        onOpenQuote={scroll.jumpToMessage}
        onOpenAttachment={setOpenedMessageId}
      />
    );
  }

  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        role="log"
        aria-label="Messages"
        tabIndex={0}
        data={rows}
        renderItem={renderRow}
        initialNumToRender={20}
        maxToRenderPerBatch={20}
        windowSize={11}
        maintainVisibleContentPosition={MAINTAIN_POSITION}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        onEndReached={loadOlderMessages}
        onEndReachedThreshold={0.3}
        onScroll={scroll.handleScroll}
        scrollEventThrottle={32}
        onScrollToIndexFailed={scroll.handleScrollToIndexFailed}
        contentContainerStyle={styles.content}
        ListFooterComponent={
          query.hasMore ? (
            <View style={styles.loader}>
              {query.isLoadingMore && <Spinner label="Loading older messages" />}
            </View>
          ) : null
        }
      />
      {scroll.isScrolledUp && (
        <IconButton
          icon="chevron-down"
          label="Go to the latest message"
          onPress={scroll.scrollToLatest}
          style={styles.latestButton}
        />
      )}
      <ImageViewer path={openedMessage?.imageUrl} onClose={closeAttachment} />
      <SharedCardSheet
        message={openedMessage?.card ? openedMessage : null}
        onClose={closeAttachment}
      />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  content: { paddingVertical: space.sm },
  loader: { height: space.target, justifyContent: 'center' },
  latestButton: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    backgroundColor: colors.raised,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
}));
