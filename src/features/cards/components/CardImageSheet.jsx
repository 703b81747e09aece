import { useRef, useState } from 'react';
import { View } from 'react-native';
import { Button, Inline, Logo, QrCode, Sheet, Text, toast } from '../../../components';
import { useDevice } from '../../../data';
import { radius, space, themedStyles } from '../../../theme';
import ScaledCardFace from './ScaledCardFace';

// Fixed, so that every phone produces the same image. With its frame it fits a 360-point screen.
const CARD_WIDTH = 302;

/** Shows the image before sharing it, which also lets its photo load before the capture. */
export default function CardImageSheet({ card, code, visible, onClose }) {
  const styles = useStyles();
  const device = useDevice();
  const imageRef = useRef(null);
  const [isSharing, setIsSharing] = useState(false);

  async function shareImage() {
    setIsSharing(true);
    try {
      const base64 = await device.snapshot(imageRef);
      await device.share.file({ name: `${card.name}.png`, mimeType: 'image/png', base64 });
    } catch (error) {
      toast.error(error);
    }
    setIsSharing(false);
  }

  return (
    <Sheet
      title="Your card as an image"
      visible={visible}
      onClose={onClose}
      footer={
        <Button title="Share image" icon="share-outline" busy={isSharing} onPress={shareImage} />
      }
    >
      <View style={styles.frame}>
        <View ref={imageRef} collapsable={false} style={styles.image}>
          <ScaledCardFace card={card} maxWidth={CARD_WIDTH} />
          <QrCode value={code.text} size={240} label="QR code in the image" />
          <Inline justify="center">
            <Logo size={22} />
            <Text weight="medium" tone="ink" allowFontScaling={false}>
              {code.caption}
            </Text>
          </Inline>
        </View>
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sheet,
  },
  image: {
    gap: space.sm,
    padding: space.md,
    paddingBottom: space.xl,
    backgroundColor: colors.white,
  },
}));
