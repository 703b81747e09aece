import { formatTime } from '@lapel/functions/shared/format';
import { DELETED_ACCOUNT_NAME, DELETED_MESSAGE_TEXT } from '@lapel/functions/shared/messages';
import { Pressable, View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components';
import { radius, space, themedStyles } from '../../../theme';
import MessageAttachment, { ATTACHMENT_WIDTH } from './MessageAttachment';
import MessageText from './MessageText';
import Quote from './Quote';

const LONG_PRESS_DELAY_MS = 300;
const MENU_ACCESSIBILITY_ACTIONS = [{ name: 'activate', label: 'Message options' }];

export default function MessageBubble({
  message,
  quote,
  isOutgoing,
  hasTail,
  showsName,
  onOpenMenu,
  onOpenQuote,
  onOpenAttachment,
}) {
  const styles = useStyles();
  const hasAttachment = Boolean(message.imageUrl || message.card);
  const mutedTone = isOutgoing ? 'onDarkMuted' : 'secondary';
  const tailStyle = isOutgoing ? styles.outgoingTail : styles.incomingTail;
  const longPressProps = { onLongPress: onOpenMenu, delayLongPress: LONG_PRESS_DELAY_MS };

  return (
    // Not one accessibility element, which would hide the quote, attachment and links inside it.
    <Pressable
      {...longPressProps}
      role="article"
      accessible={false}
      tabIndex={-1}
      style={[
        styles.bubble,
        isOutgoing && styles.outgoing,
        hasTail && tailStyle,
        hasAttachment && styles.withAttachment,
      ]}
    >
      {showsName && (
        <Text
          variant="secondary"
          weight="semiBold"
          tone={message.senderId ? 'accent' : 'secondary'}
          numberOfLines={1}
          style={styles.name}
        >
          {message.senderName || DELETED_ACCOUNT_NAME}
        </Text>
      )}
      {quote && (
        <Touchable
          {...longPressProps}
          accessibilityHint="Goes to the quoted message"
          disabled={quote.kind === 'hidden'}
          onPress={onOpenQuote}
        >
          <Quote quote={quote} isOnDark={isOutgoing} />
        </Touchable>
      )}
      {hasAttachment && (
        <MessageAttachment {...longPressProps} message={message} onPress={onOpenAttachment} />
      )}
      <View style={styles.body}>
        {message.deleted && (
          <View style={styles.deleted}>
            <Icon name="ban-outline" size={15} tone={mutedTone} />
            <Text weight="italic" tone={mutedTone}>
              {DELETED_MESSAGE_TEXT}
            </Text>
          </View>
        )}
        {message.text ? (
          <MessageText text={message.text} isOnDark={isOutgoing} onLongPress={onOpenMenu} />
        ) : null}
        {!message.deleted && (
          <MessageStatus
            message={message}
            isOutgoing={isOutgoing}
            tone={mutedTone}
            onOpenMenu={onOpenMenu}
          />
        )}
      </View>
    </Pressable>
  );
}

function getStatus(message, isOutgoing) {
  if (message.refusal) return { label: 'Not sent', icon: 'alert-circle-outline' };
  if (message.isPending) return { label: 'Waiting to send', icon: 'time-outline' };
  const time = formatTime(message.sentAt);
  return {
    label: message.editedAt ? `Edited ${time}` : time,
    icon: isOutgoing ? 'checkmark' : null,
  };
}

/** A screen reader opens the message's menu by activating this. */
function MessageStatus({ message, isOutgoing, tone, onOpenMenu }) {
  const styles = useStyles();
  const { label, icon } = getStatus(message, isOutgoing);
  const senderName = isOutgoing ? 'you' : message.senderName || DELETED_ACCOUNT_NAME;
  return (
    <View
      accessible
      accessibilityHint={`Opens options for this message from ${senderName}`}
      accessibilityActions={MENU_ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onOpenMenu}
      style={styles.status}
    >
      <Text variant="caption" tone={tone} style={styles.statusText}>
        {label}
      </Text>
      {icon && <Icon name={icon} size={13} tone={tone} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bubble: {
    maxWidth: '80%',
    gap: 2,
    padding: space.xs,
    borderRadius: radius.bubble,
    backgroundColor: colors.theirBubble,
  },
  outgoing: { backgroundColor: colors.myBubble },
  incomingTail: { borderTopLeftRadius: 0 },
  outgoingTail: { borderTopRightRadius: 0 },
  withAttachment: { width: ATTACHMENT_WIDTH + 2 * space.xs, maxWidth: '100%' },
  name: { paddingHorizontal: 5, paddingTop: 2 },
  body: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: 10,
    paddingHorizontal: 5,
    paddingVertical: 2,
  },
  deleted: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  status: { flexDirection: 'row', alignItems: 'center', gap: 3, marginLeft: 'auto' },
  statusText: { fontSize: 11 },
}));
