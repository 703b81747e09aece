import { StyleSheet } from 'react-native';
import { formatTime } from '@lapel/functions/shared/format';
import { Badge, GroupLabel, IconTile, Inline, Row, Text } from '../../../components';
import { useTheme } from '../../../theme';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { iconFor } from '../services/kinds';

export default function NotificationRow({ item }) {
  const { heading, kind, title, body, createdAt, isUnread } = item;
  const open = useOpenNotification();
  const { isLargeText } = useTheme();
  const maxLines = isLargeText ? 4 : 2;
  const time = formatTime(createdAt);
  const timeText = (
    <Text variant="caption" tone={isUnread ? 'accent' : 'secondary'}>
      {time}
    </Text>
  );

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
              numberOfLines={maxLines}
              style={styles.words}
            >
              {title}
            </Text>
            {!isLargeText && timeText}
          </Inline>
        }
        subtitle={
          <>
            <Inline>
              <Text variant="secondary" numberOfLines={maxLines} style={styles.words}>
                {body}
              </Text>
              <Badge dot={isUnread} />
            </Inline>
            {isLargeText && timeText}
          </>
        }
        onPress={() => open(item)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
});
