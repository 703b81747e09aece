import { StyleSheet } from 'react-native';
import { space } from '../theme';
import { useFullBleed } from './Gutter';
import Text from './Text';

export default function GroupLabel({ style, ...props }) {
  const fullBleed = useFullBleed();
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="label"
      style={[styles.label, fullBleed, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: space.md, paddingBottom: space.xs },
});
