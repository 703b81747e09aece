import { Text as NativeText } from 'react-native';
import { createStyleGetter, fonts, type, useTheme } from '../theme';

const SECONDARY_VARIANTS = ['secondary', 'caption', 'label'];

const getTextStyle = createStyleGetter((variant, color, weight, align) => ({
  ...type[variant],
  ...(weight && { fontFamily: fonts[weight] }),
  ...(align && { textAlign: align }),
  color,
}));

/** `tone` is the name of any theme colour. */
export default function Text({ variant = 'body', tone, weight, align, style, ...props }) {
  const { colors } = useTheme();
  const color = colors[tone ?? (SECONDARY_VARIANTS.includes(variant) ? 'secondary' : 'text')];
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'hero' ? 1.6 : 2}
      style={[getTextStyle(variant, color, weight, align), style]}
      {...props}
    />
  );
}
