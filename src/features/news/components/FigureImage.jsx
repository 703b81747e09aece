import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Picture } from '../../../components';
import { radius, themedStyles } from '../../../theme';

const DEFAULT_ASPECT_RATIO = 4 / 3;
// Taller images are cropped in the article and shown whole in the viewer.
const MIN_ASPECT_RATIO = 0.6;

/** A full-width image. The prefetched thumbnail shows until the full image loads, and offline. */
export default function FigureImage({ path }) {
  const styles = useStyles();
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);

  function handleLoad({ source: { width, height } }) {
    if (width > 0 && height > 0) setAspectRatio(Math.max(MIN_ASPECT_RATIO, width / height));
  }

  return (
    <View style={[styles.frame, { aspectRatio }]}>
      <Icon name="image-outline" size={32} />
      <Picture path={path} thumbnail onLoad={handleLoad} style={StyleSheet.absoluteFill} />
      <Picture path={path} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.field,
  },
}));
