import { StyleSheet, Text as NativeText } from 'react-native';
import { fonts, type, useTheme } from '../theme';

const SECONDARY_VARIANTS = ['secondary', 'caption', 'label'];

const stylesByKey = new Map();

/** Cached, because a screen renders hundreds of texts in a few styles. */
function getTextStyle({ variant, color, weight, align }) {
  const key = `${variant} ${color} ${weight} ${align}`;
  if (!stylesByKey.has(key)) {
    const text = { ...type[variant], color };
    if (weight) text.fontFamily = fonts[weight];
    if (align) text.textAlign = align;
    stylesByKey.set(key, StyleSheet.create({ text }).text);
  }
  return stylesByKey.get(key);
}

/** `tone` is the name of any theme colour. */
export default function Text({ variant = 'body', tone, weight, align, style, ...props }) {
  const { colors } = useTheme();
  const color = colors[tone ?? (SECONDARY_VARIANTS.includes(variant) ? 'secondary' : 'text')];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[getTextStyle({ variant, color, weight, align }), style]}
      {...props}
    />
  );
}
