import { View } from 'react-native';
import { space } from '../theme';

/** A column. `gap` is a number or the name of a space. */
export default function Stack({ gap = 'md', align, justify, fill, style, ...props }) {
  const layout = { gap: space[gap] ?? gap, alignItems: align, justifyContent: justify };
  return <View style={[layout, fill && { flex: 1 }, style]} {...props} />;
}
