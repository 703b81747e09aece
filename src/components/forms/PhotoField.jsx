import { StyleSheet, View } from 'react-native';
import { useData } from '../../data';
import { radius, space, themedStyles } from '../../theme';
import Icon from '../Icon';
import { usePhotoPicker } from '../media/usePhotoPicker';
import Picture from '../Picture';
import Spinner from '../Spinner';
import Text from '../Text';
import { toast } from '../toast';
import Touchable from '../Touchable';
import Field from './Field';

/** The value is an image path or null. `shape` is round, square or wide. */
export default function PhotoField({
  label = 'Photo',
  value,
  onChange,
  error,
  hint,
  use,
  orgId,
  shape = 'round',
  icon = shape === 'round' ? 'person' : 'image-outline',
  style,
}) {
  const styles = useStyles();
  const data = useData();
  const { pick, isBusy } = usePhotoPicker();
  const isWide = shape === 'wide';
  const action = `${value ? 'Change' : 'Add'} ${label.toLowerCase()}`;

  async function changePhoto() {
    const onRemove = value ? () => onChange(null) : undefined;
    const photo = await pick({ title: label, square: !isWide, onRemove });
    if (photo) onChange(await data.uploadImage({ photo, use, orgId }));
  }

  return (
    <Field error={error} hint={hint} style={style}>
      <Touchable
        label={action}
        disabled={isBusy}
        onPress={() => changePhoto().catch(toast.error)}
        style={[styles.target, !isWide && styles.centered]}
      >
        <View>
          <View style={[styles.frame, styles[shape]]}>
            {isBusy ? <Spinner /> : <Icon name={icon} size={40} tone="accent" />}
            {value && !isBusy ? (
              <Picture path={value} thumbnail={!isWide} style={StyleSheet.absoluteFill} />
            ) : null}
          </View>
          <View style={[styles.badge, isWide && styles.insetBadge]}>
            <Icon name="camera" size={16} tone="onAccent" />
          </View>
        </View>
        <Text variant="secondary" weight="medium" tone="accent" align="center">
          {action}
        </Text>
      </Touchable>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { gap: space.sm },
  centered: { alignSelf: 'center', alignItems: 'center' },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.accentTint,
  },
  round: { width: 104, height: 104, borderRadius: radius.pill },
  square: { width: 104, height: 104, borderRadius: radius.sheet },
  wide: { height: 156, borderRadius: radius.card },
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.page,
    backgroundColor: colors.accent,
  },
  insetBadge: { right: space.sm, bottom: space.sm, borderWidth: 0 },
}));
