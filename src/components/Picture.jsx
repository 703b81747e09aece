import { Image } from 'expo-image';
import { View, StyleSheet } from 'react-native';
import { useImageUri } from '../data';

/** Fills the box that `style` gives it. Without a `label` it is decorative. */
export default function Picture({ path, thumbnail, label = '', fit = 'cover', style, ...props }) {
  const uri = useImageUri(path, { thumbnail });
  return (
    <View aria-hidden={!label} style={[styles.frame, style]}>
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={path}
          contentFit={fit}
          cachePolicy="memory-disk"
          accessible={Boolean(label)}
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
          {...props}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
