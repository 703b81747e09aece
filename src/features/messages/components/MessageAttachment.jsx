import { StyleSheet, View } from 'react-native';
import { Icon, Picture, Touchable } from '../../../components';
import { themedStyles } from '../../../theme';
import { ScaledCardFace } from '../../cards';

export const ATTACHMENT_WIDTH = 252;
// A taller or wider photo is cropped here, and shown whole in the viewer.
const MIN_ASPECT_RATIO = 0.8;
const MAX_ASPECT_RATIO = 2.2;

/** The photo or business card of `message`. Other props go to its `Touchable`. */
export default function MessageAttachment({ message, ...pressProps }) {
  const styles = useStyles();
  if (message.card) {
    return (
      <Touchable {...pressProps}>
        <View role="img" aria-label={`Open ${message.card.name}'s business card`}>
          <ScaledCardFace card={message.card} maxWidth={ATTACHMENT_WIDTH} />
        </View>
      </Touchable>
    );
  }

  const aspectRatio = Math.min(
    Math.max(message.imageAspectRatio, MIN_ASPECT_RATIO),
    MAX_ASPECT_RATIO,
  );
  return (
    <Touchable
      label="Open photo"
      style={[styles.photo, { height: ATTACHMENT_WIDTH / aspectRatio }]}
      {...pressProps}
    >
      <Icon name="image-outline" size={32} />
      <Picture path={message.imageUrl} draggable={false} style={StyleSheet.absoluteFill} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  photo: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 6,
    backgroundColor: colors.field,
  },
}));
