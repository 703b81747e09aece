import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button, Inline } from '../../../components';

export default function CardShortcuts() {
  const navigation = useNavigation();
  return (
    <Inline gap={10} wrap>
      <Button
        title="Share my card"
        icon="qr-code"
        style={styles.button}
        onPress={() => navigation.navigate('MyCard')}
      />
      <Button
        kind="tinted"
        title="Scan a card"
        icon="scan-outline"
        style={styles.button}
        onPress={() => navigation.navigate('ScanCard')}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexBasis: 150 },
});
