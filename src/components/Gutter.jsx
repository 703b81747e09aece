import { createContext, useContext, useMemo } from 'react';
import { View } from 'react-native';
import { createStyleGetter, space } from '../theme';

const GutterContext = createContext({ paddingHorizontal: space.gutter });

const getPaddingStyle = createStyleGetter((paddingHorizontal) => ({ paddingHorizontal }));

/**
 * The style of a part that runs from edge to edge, such as a row or a carousel. Its content lines
 * up with the gutter whether or not the container is already padded.
 */
export const useFullBleed = () => useContext(GutterContext);

export default function Gutter({ width = space.gutter, padded = true, style, children, ...props }) {
  const fullBleed = useMemo(
    () => ({ paddingHorizontal: width, marginHorizontal: padded ? -width : 0 }),
    [width, padded],
  );
  return (
    <View style={[padded && getPaddingStyle(width), style]} {...props}>
      <GutterContext value={fullBleed}>{children}</GutterContext>
    </View>
  );
}
