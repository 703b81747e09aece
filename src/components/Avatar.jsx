import { pickBySeed } from '@lapel/functions/shared/coverArt';
import { initialsOf } from '@lapel/functions/shared/initials';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { avatarColors, createStyleGetter } from '../theme';
import Icon from './Icon';
import Picture from './Picture';
import Text from './Text';

const getDiscStyle = createStyleGetter((size, backgroundColor) => ({
  width: size,
  height: size,
  borderRadius: size / 2,
  backgroundColor,
}));

const getInitialsStyle = createStyleGetter((size) => ({
  fontSize: size * 0.37,
  lineHeight: size * 0.5,
}));

/** The photo lies over the initials, which show while it loads and if it never does. */
function Avatar({ id, name, photoUrl, size = 47, style }) {
  const initials = initialsOf(name ?? '');
  const disc = getDiscStyle(size, pickBySeed(id ?? initials, avatarColors));
  return (
    <View aria-hidden style={[styles.avatar, disc, Boolean(photoUrl) && styles.clipped, style]}>
      {initials ? (
        <Text
          weight="semiBold"
          tone="onDark"
          allowFontScaling={false}
          style={getInitialsStyle(size)}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} tone="onDark" />
      )}
      {photoUrl ? <Picture path={photoUrl} thumbnail style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

export default memo(Avatar);

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
  clipped: { overflow: 'hidden' },
});
