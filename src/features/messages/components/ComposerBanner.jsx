import { Image } from 'expo-image';
import { View } from 'react-native';
import { Icon, IconButton, Text } from '../../../components';
import { radius, space, themedStyles } from '../../../theme';

/** Shows a reply, an edit or an attachment above the input, led by `icon` or `imageUri`. */
export default function ComposerBanner({ icon, imageUri, title, text, closeLabel, onClose }) {
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      {imageUri ? (
        <Image source={{ uri: imageUri }} alt="" style={styles.image} />
      ) : (
        <Icon name={icon} size={20} tone="accent" />
      )}
      <View style={styles.texts}>
        <Text variant="secondary" weight="semiBold" tone="accent" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="secondary" numberOfLines={1}>
          {text}
        </Text>
      </View>
      <IconButton icon="close" label={closeLabel} size={20} onPress={() => onClose()} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
  image: { width: 56, height: 56, marginVertical: space.xs, borderRadius: radius.bubble },
  texts: { flex: 1 },
}));
