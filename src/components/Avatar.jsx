import { pickBySeed } from '@lapel/functions/shared/coverArt';
import { initialsOf } from '@lapel/functions/shared/initials';
import { StyleSheet, View } from 'react-native';
import { avatarColors } from '../theme';
import Icon from './Icon';
import Picture from './Picture';
import Text from './Text';

/** The photo lies over the initials, which show while it loads and if it never does. */
export default function Avatar({ id, name, photoUrl, size = 47, style }) {
  const initials = initialsOf(name ?? '');
  const disc = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: pickBySeed(id ?? initials, avatarColors),
  };
  return (
    <View aria-hidden style={[styles.avatar, disc, style]}>
      {initials ? (
        <Text
          weight="semiBold"
          tone="onDark"
          allowFontScaling={false}
          style={{ fontSize: size * 0.37, lineHeight: size * 0.5 }}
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

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
