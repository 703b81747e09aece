import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import CardFace from './CardFace';

const FULL_WIDTH = 358;
const TYPICAL_HEIGHT = 204;

/** A `CardFace` laid out at full size, then scaled down to fit `maxWidth` and `maxHeight`. */
export default function ScaledCardFace({ card, maxWidth, maxHeight = Infinity }) {
  const [fullHeight, setFullHeight] = useState(TYPICAL_HEIGHT);
  const scale = Math.min(1, maxWidth / FULL_WIDTH, maxHeight / fullHeight);
  return (
    <View style={[styles.frame, { width: FULL_WIDTH * scale, height: fullHeight * scale }]}>
      <View
        style={[styles.content, { transform: [{ scale }] }]}
        onLayout={({ nativeEvent }) => setFullHeight(nativeEvent.layout.height)}
      >
        <CardFace card={card} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center' },
  content: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: FULL_WIDTH,
    transformOrigin: 'left top',
  },
});
