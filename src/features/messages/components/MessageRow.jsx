import { countOf } from '@lapel/functions/shared/text';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Avatar, Icon, Text, Touchable } from '../../../components';
import { radius, space, themedStyles } from '../../../theme';
import MessageBubble from './MessageBubble';
import SwipeToReply from './SwipeToReply';

const AVATAR_SIZE = 30;

function MessageRow({
  message,
  quote,
  dayLabel,
  unreadCount,
  isOutgoing,
  isFirstOfSequence,
  isHighlighted,
  showsSender,
  canPost,
  onReply,
  onOpenMenu,
  onOpenQuote,
  onOpenAttachment,
}) {
  const styles = useStyles();
  const openMenu = () => onOpenMenu(message);
  return (
    <View>
      {dayLabel ? <DayChip label={dayLabel} /> : null}
      {unreadCount > 0 && <UnreadLine count={unreadCount} />}
      <View
        style={[isFirstOfSequence && styles.firstOfSequence, isHighlighted && styles.highlighted]}
      >
        <SwipeToReply
          isEnabled={canPost && !message.deleted && !message.refusal}
          onReply={() => onReply(message)}
        >
          <View style={[styles.row, isOutgoing && styles.outgoingRow]}>
            {showsSender && (
              <View style={styles.avatarColumn}>
                {isFirstOfSequence && <SenderAvatar message={message} />}
              </View>
            )}
            <MessageBubble
              message={message}
              quote={quote}
              isOutgoing={isOutgoing}
              hasTail={isFirstOfSequence}
              showsName={showsSender && isFirstOfSequence}
              onOpenMenu={message.deleted ? undefined : openMenu}
              onOpenQuote={() => onOpenQuote(message.replyToId)}
              onOpenAttachment={() => onOpenAttachment(message.id)}
            />
          </View>
        </SwipeToReply>
        {message.refusal && <RefusalNote refusal={message.refusal} onPress={openMenu} />}
      </View>
    </View>
  );
}

/** Every snapshot and outbox change rebuilds `message` and `quote`, so they compare by field. */
function arePropsEqual(previousProps, nextProps) {
  const { message: previousMessage, quote: previousQuote, ...previousRest } = previousProps;
  const { message: nextMessage, quote: nextQuote, ...nextRest } = nextProps;
  return (
    shallowEqual(previousMessage, nextMessage) &&
    shallowEqual(previousQuote, nextQuote) &&
    shallowEqual(previousRest, nextRest)
  );
}

export default memo(MessageRow, arePropsEqual);

function DayChip({ label }) {
  const styles = useStyles();
  return (
    <View style={styles.dayChip}>
      <Text variant="caption" weight="medium">
        {label}
      </Text>
    </View>
  );
}

function UnreadLine({ count }) {
  const styles = useStyles();
  return (
    <View style={styles.unreadLine}>
      <View style={styles.rule} />
      <View style={styles.unreadChip}>
        <Text variant="caption" weight="semiBold" tone="accent">
          {countOf(count, 'unread message')}
        </Text>
      </View>
      <View style={styles.rule} />
    </View>
  );
}

function SenderAvatar({ message }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { senderId, senderName, senderPhotoUrl } = message;
  const avatar = (
    <Avatar id={senderId} name={senderName} photoUrl={senderPhotoUrl} size={AVATAR_SIZE} />
  );
  if (!senderId) return <View style={styles.avatarTarget}>{avatar}</View>;
  return (
    <Touchable
      onPress={() => navigation.navigate('Contact', { contactId: senderId })}
      style={styles.avatarTarget}
    >
      <View role="img" aria-label={`View ${senderName}'s profile`}>
        {avatar}
      </View>
    </Touchable>
  );
}

function RefusalNote({ refusal, onPress }) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.refusal}>
      <Icon name="alert-circle" size={18} tone="danger" />
      <Text variant="secondary" tone="danger" style={styles.refusalText}>
        {refusal.message}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingHorizontal: space.md,
    paddingVertical: 1.5,
  },
  outgoingRow: { justifyContent: 'flex-end' },
  firstOfSequence: { marginTop: 5 },
  highlighted: { backgroundColor: colors.highlight },
  avatarColumn: { width: space.target, marginLeft: -7 },
  avatarTarget: { height: space.target, alignItems: 'center' },
  dayChip: {
    alignSelf: 'center',
    marginTop: space.md,
    marginBottom: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.theirBubble,
  },
  unreadLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.md,
    marginTop: space.md,
    marginBottom: space.sm,
  },
  unreadChip: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.theirBubble,
  },
  rule: { flex: 1, height: StyleSheet.hairlineWidth, backgroundColor: colors.accent },
  refusal: {
    maxWidth: '80%',
    minHeight: space.target,
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.md,
    marginVertical: 2,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.bubble,
    backgroundColor: colors.dangerTint,
  },
  refusalText: { flexShrink: 1 },
}));
