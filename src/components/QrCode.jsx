import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { radius, useTheme } from '../theme';

const QUIET_MODULES = 4;
const SMALLEST_SIDE = 21;
const MODULES_PER_BYTE = 13;

/** `size` includes the quiet zone. */
export default function QrCode({ value, size = 260, label = 'QR code' }) {
  const { colors } = useTheme();
  // The library doesn't say how many modules it drew; guessing low errs towards a wider margin.
  const modulesAcross = Math.max(SMALLEST_SIDE, Math.sqrt(value.length * MODULES_PER_BYTE));
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      accessibilityIgnoresInvertColors
      style={styles.code}
    >
      <QRCode
        value={value}
        size={size}
        quietZone={(size / modulesAcross) * QUIET_MODULES}
        color={colors.ink}
        backgroundColor={colors.white}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center', overflow: 'hidden', borderRadius: radius.card },
});
