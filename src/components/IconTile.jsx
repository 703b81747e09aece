import { StyleSheet, View } from 'react-native';
import { tones, useTheme } from '../theme';
import Icon from './Icon';

export default function IconTile({ icon, tone = 'accent', size = 40 }) {
  const { colors } = useTheme();
  const { ink, ground } = tones[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[ground] }]}>
      <Icon name={icon} size={Math.round(size * 0.48)} tone={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
