import { StyleSheet } from 'react-native';
import { Card, Cover, Stack, Text } from '../../../components';
import { space, useTheme } from '../../../theme';
import { useOpenEvent } from '../hooks/useOpenEvent';
import { formatStart } from '../services/labels';

const TILE_WIDTH = 232;
const LARGE_TEXT_TILE_WIDTH = 296;

/** A card of a horizontal rail. With `isFullWidth` it fills its container instead. */
export default function EventTile({ event, caption, now, isFullWidth }) {
  const openEvent = useOpenEvent();
  const width = useTheme().isLargeText ? LARGE_TEXT_TILE_WIDTH : TILE_WIDTH;
  return (
    <Card padded={false} onPress={() => openEvent(event)} style={!isFullWidth && { width }}>
      <Cover id={event.id} path={event.coverUrl} height={isFullWidth ? 104 : 76} />
      <Stack gap={2} style={styles.text}>
        <Text variant="label" tone="accent" numberOfLines={2}>
          {formatStart(event, now)}
        </Text>
        <Text variant="rowTitle" numberOfLines={2}>
          {event.title}
        </Text>
        <Text variant="secondary" numberOfLines={2}>
          {caption}
        </Text>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: space.md, paddingVertical: 10 },
});
