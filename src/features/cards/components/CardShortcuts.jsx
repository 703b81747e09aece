import { useNavigation } from '@react-navigation/native';
import { Button, Inline } from '../../../components';
import { useTheme } from '../../../theme';

const MIN_BUTTON_WIDTH = 144;

export default function CardShortcuts() {
  const navigation = useNavigation();
  const { fontScale } = useTheme();
  const buttonStyle = { flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH * fontScale };
  return (
    <Inline gap={10} wrap>
      <Button
        title="Share my card"
        icon="qr-code"
        style={buttonStyle}
        onPress={() => navigation.navigate('MyCard')}
      />
      <Button
        kind="tinted"
        title="Scan a card"
        icon="scan-outline"
        style={buttonStyle}
        onPress={() => navigation.navigate('ScanCard')}
      />
    </Inline>
  );
}
