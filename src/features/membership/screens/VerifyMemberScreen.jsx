import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { Button, CodeScanner, Screen } from '../../../components';
import { ThemeProvider } from '../../../theme';
import VerdictCard from '../components/VerdictCard';
import { useCardVerification } from '../hooks/useCardVerification';

export default function VerifyMemberScreen({ navigation }) {
  const { verdict, verifyCode, isVerifying, clearVerdict } = useCardVerification();
  const [isTorchOn, setTorchOn] = useState(false);
  const isFocused = useIsFocused();
  const userId = verdict?.member?.userId;
  const hint = isVerifying ? 'Checking…' : 'Point at the QR code on a membership card';

  return (
    <ThemeProvider choice="dark">
      {isFocused && <StatusBar style="light" />}
      <Screen
        title="Verify a card"
        offlineNote="Checking a card needs a connection."
        actions={[
          {
            icon: isTorchOn ? 'flashlight' : 'flashlight-outline',
            label: isTorchOn ? 'Turn the light off' : 'Turn the light on',
            onPress: () => setTorchOn(!isTorchOn),
          },
        ]}
        footer={
          userId ? (
            <Button
              kind="tinted"
              icon="person-outline"
              title="Open in the roster"
              onPress={() => navigation.navigate('RosterMember', { userId })}
            />
          ) : (
            <Button
              kind="tinted"
              icon="search"
              title="Search the roster"
              onPress={() => navigation.navigate('Roster')}
            />
          )
        }
      >
        <CodeScanner
          onCode={verifyCode}
          torch={isTorchOn}
          hint={verdict ? null : hint}
          reason="Lapel uses the camera to read the QR code on a membership card."
        />
        {verdict && <VerdictCard verdict={verdict} onDismiss={clearVerdict} />}
      </Screen>
    </ThemeProvider>
  );
}
