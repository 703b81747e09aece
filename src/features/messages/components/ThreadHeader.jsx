import { roleLine } from '@lapel/functions/shared/profile';
import { countOf } from '@lapel/functions/shared/text';
import { StyleSheet, View } from 'react-native';
import { Icon, IconButton, Text, Touchable } from '../../../components';
import { space } from '../../../theme';
import { useThreadMenu } from '../hooks/useThreadMenu';
import ConversationAvatar from './ConversationAvatar';

function formatSubtitle({ kind, record, identity, canRead }) {
  if (!record || !canRead) return '';
  if (kind === 'eventRoom') return 'Event room';
  if (kind === 'group') return countOf(record.memberIds.length, 'member');
  return roleLine(record.members[identity.id] ?? {});
}

export default function ThreadHeader({ conversation }) {
  const { identity } = conversation;
  const { hasDetails, isMuted, openDetails, openMenu } = useThreadMenu(conversation);
  const subtitle = formatSubtitle(conversation);

  return (
    <View style={styles.header}>
      <Touchable disabled={!hasDetails} onPress={openDetails} style={styles.identity}>
        <ConversationAvatar identity={identity} size={40} />
        <View style={styles.titles}>
          <Text variant="rowTitle" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {identity.name}
          </Text>
          {subtitle ? (
            <Text variant="secondary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {isMuted && <Icon name="notifications-off" size={16} tone="secondary" />}
      </Touchable>
      {hasDetails && (
        <IconButton icon="ellipsis-vertical" label="Chat options" onPress={openMenu} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -space.sm },
  identity: {
    flex: 1,
    minHeight: space.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  titles: { flex: 1 },
});
