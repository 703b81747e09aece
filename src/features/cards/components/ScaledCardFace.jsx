import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import CardFace, { MIN_CARD_HEIGHT } from './CardFace';

// The designs need this much room, so a narrower card is scaled down instead of reflowed.
const MIN_LAYOUT_WIDTH = 328;

/** A `CardFace` laid out at full size, then scaled down to fit `maxWidth` and `maxHeight`. */
export default function ScaledCardFace({ card, maxWidth, maxHeight = Infinity }) {
  const layoutWidth = Math.max(maxWidth, MIN_LAYOUT_WIDTH);
  const [layoutHeight, setLayoutHeight] = useState(MIN_CARD_HEIGHT);
  const scale = Math.min(maxWidth / layoutWidth, maxHeight / layoutHeight);

  function handleLayout({ nativeEvent }) {
    setLayoutHeight(Math.max(nativeEvent.layout.height, MIN_CARD_HEIGHT));
  }

  return (
    <View style={[styles.frame, { width: layoutWidth * scale, height: layoutHeight * scale }]}>
      <View
        style={[styles.content, { width: layoutWidth, transform: [{ scale }] }]}
        onLayout={handleLayout}
      >
        <CardFace card={card} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center' },
  content: { position: 'absolute', top: 0, left: 0, transformOrigin: 'left top' },
});
