import { Text as NativeText } from 'react-native';
import { fonts, type, useTheme } from '../theme';

const QUIET_VARIANTS = ['secondary', 'caption', 'label'];

/** `tone` is the name of any theme colour. */
export default function Text({ variant = 'body', tone, weight, align, style, ...props }) {
  const { colors } = useTheme();
  const color = colors[tone ?? (QUIET_VARIANTS.includes(variant) ? 'secondary' : 'text')];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        type[variant],
        { color },
        weight && { fontFamily: fonts[weight] },
        align && { textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
