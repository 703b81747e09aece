import { coverArt } from '@lapel/functions/shared/coverArt';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { radius } from '../theme';
import Picture from './Picture';

const Art = memo(function Art({ id, columns }) {
  const { width, height, ground, tiles } = coverArt(id, { columns });
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio="xMinYMid slice"
    >
      <Rect width={width} height={height} fill={ground} />
      {tiles.map(({ path, color }) => (
        <Path key={path} d={path} fill={color} />
      ))}
    </Svg>
  );
});

/** A full-width banner, or with `size` a rounded square. The art shows wherever the image doesn't. */
export default function Cover({ id, path, height = 156, size, style }) {
  const shape = size ? { width: size, height: size, borderRadius: radius.control } : { height };
  return (
    <View aria-hidden style={[styles.cover, shape, style]}>
      <Art id={id} columns={size ? 2 : undefined} />
      {path ? (
        <Picture path={path} thumbnail={Boolean(size)} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { overflow: 'hidden' },
});
