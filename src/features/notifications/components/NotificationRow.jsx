import { View } from 'react-native';
import { formatTime } from '@lapel/functions/shared/format';
import { GroupLabel, IconTile, Inline, Row, Text } from '../../../components';
import { radius, themedStyles } from '../../../theme';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { iconFor } from '../services/kinds';

export default function NotificationRow({ item }) {
  const { heading, kind, title, body, createdAt, isUnread } = item;
  const styles = useStyles();
  const open = useOpenNotification();
  const time = formatTime(createdAt);

  return (
    <>
      {heading && <GroupLabel>{heading}</GroupLabel>}
      <Row
        label={[isUnread && 'Unread', title, body, time].filter(Boolean).join(', ')}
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
            <View style={[styles.mark, isUnread && styles.unread]} />
          </Inline>
        }
        onPress={() => open(item)}
      />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  words: { flex: 1 },
  mark: { width: 9, height: 9, borderRadius: radius.pill },
  unread: { backgroundColor: colors.accent },
}));
