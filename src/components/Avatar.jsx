import { pickBySeed } from '@lapel/functions/shared/coverArt';
import { initialsOf } from '@lapel/functions/shared/initials';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { avatarColors, createStyleGetter, fonts, useTheme } from '../theme';
import Icon from './Icon';
import Picture from './Picture';

const getDiscStyle = createStyleGetter((size, backgroundColor) => ({
  width: size,
  height: size,
  flexShrink: 0,
  borderRadius: size / 2,
  backgroundColor,
}));

// The line and its padding add up to `size`, which centers the initials vertically.
const getInitialsStyle = createStyleGetter((size, color) => ({
  paddingVertical: size * 0.25,
  fontFamily: fonts.semiBold,
  fontSize: size * 0.37,
  lineHeight: size * 0.5,
  textAlign: 'center',
  color,
}));

/** The photo lies over the initials, which show while it loads and if it never does. */
function Avatar({ id, name, photoUrl, size = 47, style }) {
  const { colors } = useTheme();
  const initials = initialsOf(name ?? '');
  const discStyle = [getDiscStyle(size, pickBySeed(id ?? initials, avatarColors)), style];

  const renderInitials = (backgroundStyle) => (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[getInitialsStyle(size, colors.onDark), backgroundStyle]}
    >
      {initials}
    </Text>
  );

  // Most avatars in a list are only initials, which need one native view.
  if (initials && !photoUrl) return renderInitials(discStyle);
  return (
    <View aria-hidden style={[styles.container, discStyle]}>
      {initials ? renderInitials() : <Icon name="person" size={size / 2} tone="onDark" />}
      {photoUrl ? <Picture path={photoUrl} thumbnail style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

export default memo(Avatar);

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
