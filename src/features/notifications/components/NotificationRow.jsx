import { StyleSheet } from 'react-native';
import { formatTime } from '@lapel/functions/shared/format';
import { Badge, GroupLabel, IconTile, Inline, Row, Text } from '../../../components';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { iconFor } from '../services/kinds';

export default function NotificationRow({ item }) {
  const { heading, kind, title, body, createdAt, isUnread } = item;
  const open = useOpenNotification();
  const time = formatTime(createdAt);

  return (
    <>
      {heading && <GroupLabel>{heading}</GroupLabel>}
      <Row
        label={[isUnread && 'Unread', title, time, body].filter(Boolean).join(', ')}
        leading={<IconTile icon={iconFor(kind)} size={47} tone={isUnread ? 'accent' : 'neutral'} />}
        title={
          <Inline align="baseline">
            <Text
              variant="rowTitle"
              weight={isUnread ? 'semiBold' : 'regular'}
              numberOfLines={2}
              style={styles.words}
            >
              {title}
            </Text>
            <Text variant="caption" tone={isUnread ? 'accent' : 'secondary'}>
              {time}
            </Text>
          </Inline>
        }
        subtitle={
          <Inline>
            <Text variant="secondary" numberOfLines={2} style={styles.words}>
              {body}
            </Text>
            <Badge dot={isUnread} />
          </Inline>
        }
        onPress={() => open(item)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
});
