import { View } from 'react-native';
import { createStyleGetter, space } from '../theme';

const getLayoutStyle = createStyleGetter((gap, align, justify, fill) => ({
  gap,
  alignItems: align,
  justifyContent: justify,
  ...(fill && { flex: 1 }),
}));

/** A column. `gap` is a number or the name of a space. */
export default function Stack({ gap = 'md', align, justify, fill, style, ...props }) {
  const layout = getLayoutStyle(space[gap] ?? gap, align, justify, fill);
  return <View style={[layout, style]} {...props} />;
}
