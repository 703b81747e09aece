import { StyleSheet, View } from 'react-native';
import { Button, Logo, Screen, Text } from '../../../components';
import { useOnline } from '../../../data';
import { space } from '../../../theme';
import OfflineNotice from '../components/OfflineNotice';

export default function WelcomeScreen({ navigation }) {
  const isOnline = useOnline();
  return (
    <Screen scroll gutter={space.form}>
      <View style={styles.brand}>
        <Logo size={112} />
        <Text variant="hero" role="heading" style={styles.name}>
          Lapel
        </Text>
        <Text tone="secondary" style={styles.promise}>
          Your events, your membership and the people you meet, in one place.
        </Text>
      </View>

      <OfflineNotice />
      <Button
        title="Continue with email"
        icon="mail-outline"
        disabled={!isOnline}
        onPress={() => navigation.navigate('SignInEmail')}
      />
      <Text variant="secondary" align="center">
        {"We'll send a six-digit code. No password needed."}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: space.xl },
  name: { marginTop: 24, fontSize: 34, lineHeight: 44 },
  promise: { marginTop: 12, fontSize: 16, lineHeight: 23, textAlign: 'center' },
});
