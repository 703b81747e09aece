import { formatListTime } from '@lapel/functions/shared/format';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Badge, Icon, Inline, Row, Text, useDialogs } from '../../../components';
import { useData, useDraft } from '../../../data';
import { useTheme } from '../../../theme';
import { formatPreview } from '../services/conversationList';
import {
  buildMuteOption,
  markConversationRead,
  saveConversationState,
} from '../services/conversationState';
import { getTextDraftKey } from '../services/draftKeys';
import ConversationAvatar from './ConversationAvatar';

function buildSubtitle({ item, draftText, uid }) {
  const { preview, unsentMessage, conversation } = item;
  if (unsentMessage?.refusal) return { prefix: 'Not sent: ', tone: 'danger', text: preview.text };
  if (draftText) return { prefix: 'Draft: ', tone: 'accent', text: draftText };
  if (unsentMessage) return { prefix: 'Waiting to send: ', text: preview.text };
  if (!preview) return { prefix: '', text: 'No messages yet' };
  return { prefix: '', text: formatPreview({ preview, kind: conversation.kind, uid }) };
}

export default function ConversationRow({ item, now }) {
  const { id: conversationId, identity, preview, unreadCount, isMuted } = item;
  const navigation = useNavigation();
  const data = useData();
  const { choose } = useDialogs();
  const { isLargeText } = useTheme();
  const [draftText] = useDraft(getTextDraftKey(conversationId), '');

  const subtitle = buildSubtitle({ item, draftText: draftText.trim(), uid: data.uid });
  const time = preview ? formatListTime(preview.sentAt, now) : '';
  const hasUnread = unreadCount > 0;
  const timeText = (
    <Text variant="caption" tone={hasUnread && !isMuted ? 'accent' : 'secondary'}>
      {time}
    </Text>
  );
  const labelParts = [
    identity.name,
    subtitle.prefix + subtitle.text,
    hasUnread && `${unreadCount} unread`,
    isMuted && 'muted',
    time,
  ];

  async function openMenu() {
    const options = [buildMuteOption(isMuted)];
    if (hasUnread)
      options.unshift({ value: 'markRead', label: 'Mark as read', icon: 'checkmark-done' });
    const choice = await choose({ title: identity.name, options });
    if (choice === 'markRead') await markConversationRead(data, item.conversation);
    if (choice === 'toggleMute')
      await saveConversationState(data, conversationId, { muted: !isMuted });
  }

  return (
    <Row
      label={labelParts.filter(Boolean).join(', ')}
      leading={<ConversationAvatar identity={identity} />}
      title={identity.name}
      subtitle={
        <>
          <Text variant="secondary" numberOfLines={1}>
            <Text variant="secondary" weight="medium" tone={subtitle.tone}>
              {subtitle.prefix}
            </Text>
            {subtitle.text}
          </Text>
          {isLargeText && timeText}
        </>
      }
      trailing={
        <View style={styles.status}>
          {!isLargeText && timeText}
          <Inline gap="xs">
            {isMuted && <Icon name="notifications-off" size={16} tone="secondary" />}
            <Badge count={unreadCount} />
          </Inline>
        </View>
      }
      onPress={() => navigation.navigate('Thread', { conversationId })}
      onLongPress={openMenu}
    />
  );
}

const styles = StyleSheet.create({
  status: { minHeight: 41, alignItems: 'flex-end', gap: 3 },
});
