import { ScrollView, StyleSheet } from 'react-native';
import { useFullBleed } from './Gutter';

/** Scrolls sideways from edge to edge, starting at the gutter. */
export default function Carousel({ gap = 10, ...props }) {
  const { marginHorizontal, paddingHorizontal } = useFullBleed();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.carousel, { marginHorizontal }]}
      contentContainerStyle={{ paddingHorizontal, gap }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  carousel: { flexGrow: 0, flexShrink: 0 },
});
