import { View } from 'react-native';
import { Picture, Text, Touchable } from '../../../components';
import { radius, space, themedStyles } from '../../../theme';

const PHOTO_HEIGHT = 160;

/** Lists every text of a card snapshot, including those that its design does not draw. */
function formatCardText(card) {
  const { name, pronouns, jobTitle, company, emails, phones, website, socialUrls } = card;
  const lines = [name, pronouns, jobTitle, company, ...emails, ...phones, website, ...socialUrls];
  return lines.filter(Boolean).join('\n');
}

/** The server's copy of a message. Links stay plain text, because a reported link may be a scam. */
export default function ReportedMessage({ message, onOpenPhoto }) {
  const styles = useStyles();
  const { text, imageUrl, card, deleted } = message;
  return (
    <View style={styles.bubble}>
      {imageUrl && (
        <Touchable label="Open photo" onPress={() => onOpenPhoto(imageUrl)}>
          <Picture path={imageUrl} thumbnail style={styles.photo} />
        </Touchable>
      )}
      {card && (
        <>
          <Text variant="label">Business card</Text>
          <Text selectable>{formatCardText(card)}</Text>
        </>
      )}
      {text ? <Text selectable>{text}</Text> : null}
      {deleted && (
        <Text weight="italic" tone="secondary">
          This message is no longer available.
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bubble: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
  photo: { height: PHOTO_HEIGHT, borderRadius: radius.bubble },
}));
