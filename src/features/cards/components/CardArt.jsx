import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

/** Draws the `layers` of a card theme behind its siblings, at `scale` times their size. */
export default function CardArt({ layers, scale = 1 }) {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {layers.map(({ corner, width, height, shapes }) => (
        <View key={corner} style={styles[corner]}>
          <Svg width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
            {shapes.map(({ path, fill = 'none', stroke }) => (
              <Path key={path} d={path} fill={fill} stroke={stroke} />
            ))}
          </Svg>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  topLeft: { position: 'absolute', top: 0, left: 0 },
  topRight: { position: 'absolute', top: 0, right: 0 },
  bottomRight: { position: 'absolute', bottom: 0, right: 0 },
});
