import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { space, useTheme } from '../../theme';
import Text from '../Text';
import SweepLine from './SweepLine';

const MAX_SIDE = 280;
const RADIUS = 20;
const ARM = 20;
const TURNS = [0, 90, 180, 270];

const bend = (x, y) => `a${RADIUS} ${RADIUS} 0 0 1 ${x * RADIUS} ${y * RADIUS}`;

// Both paths are drawn around the view's centre.
const cornerPath = (side) =>
  `M${-side / 2} ${RADIUS + ARM - side / 2}v${-ARM}${bend(1, -1)}h${ARM}`;

function maskPath({ width, height }, side) {
  const edge = side - 2 * RADIUS;
  return [
    `M${-width / 2} ${-height / 2}h${width}v${height}h${-width}z`,
    `M${-edge / 2} ${-side / 2}h${edge}${bend(1, 1)}v${edge}${bend(-1, 1)}`,
    `h${-edge}${bend(-1, -1)}v${-edge}${bend(1, -1)}z`,
  ].join('');
}

export default function Viewfinder({ hint, isSweeping }) {
  const { colors } = useTheme();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const side = Math.min(MAX_SIDE, width * 0.7, height * 0.7);

  return (
    <View style={styles.cover} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={width} height={height}>
          <G transform={`translate(${width / 2} ${height / 2})`}>
            <Path
              d={maskPath({ width, height }, side)}
              fill={colors.black}
              fillOpacity={0.6}
              fillRule="evenodd"
            />
            {TURNS.map((turn) => (
              <Path
                key={turn}
                d={cornerPath(side)}
                transform={`rotate(${turn})`}
                fill="none"
                stroke={colors.brandAccent}
                strokeWidth={4}
                strokeLinecap="round"
              />
            ))}
          </G>
        </Svg>
      </View>
      {isSweeping && side > 0 && <SweepLine span={side - 2 * RADIUS} />}
      {hint ? (
        <Text
          tone="onDark"
          align="center"
          maxFontSizeMultiplier={1.4}
          style={[styles.hint, { top: (height + side) / 2 }]}
        >
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  hint: { position: 'absolute', left: space.xxl, right: space.xxl, marginTop: space.xl },
});
