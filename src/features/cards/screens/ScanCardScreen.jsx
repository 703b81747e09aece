import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ActionTiles, CodeScanner, Notice, Screen, Stack } from '../../../components';
import { ThemeProvider } from '../../../theme';
import ScanResultSheet from '../components/ScanResultSheet';
import { useCardScanner } from '../hooks/useCardScanner';

export default function ScanCardScreen({ navigation }) {
  const { scan, notice, closeScan, handleCode, scanPicture, pasteLink } = useCardScanner();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isPaused = Boolean(scan?.isOpen);

  const torchAction = {
    icon: isTorchOn ? 'flashlight' : 'flashlight-outline',
    title: isTorchOn ? 'Turn off light' : 'Turn on light',
    onPress: () => setIsTorchOn(!isTorchOn),
  };
  const inputActions = [
    { icon: 'image-outline', title: 'From a picture', onPress: scanPicture },
    { icon: 'clipboard-outline', title: 'Paste a link', onPress: pasteLink },
  ];
  const showMyCard = () => navigation.navigate('MyCard', undefined, { pop: true });

  function viewContact() {
    closeScan();
    navigation.navigate('Contact', { contactId: scan.contactId });
  }

  return (
    <>
      {isFocused && <StatusBar style="light" />}
      <ThemeProvider choice="dark">
        <Screen
          title="Scan a card"
          offlineNote="Scanning still works."
          actions={[{ icon: 'qr-code-outline', label: 'Show my card', onPress: showMyCard }]}
        >
          <CodeScanner
            paused={isPaused}
            torch={isTorchOn && !isPaused}
            hint={notice ? null : "Point at a business card's QR code"}
            reason="Lapel uses the camera to scan business cards."
            denied={<ScannerControls notice={notice} actions={inputActions} />}
            onCode={handleCode}
          >
            <ScannerControls notice={notice} actions={[torchAction, ...inputActions]} />
          </CodeScanner>
        </Screen>
      </ThemeProvider>
      {scan && <ScanResultSheet scan={scan} onClose={closeScan} onViewContact={viewContact} />}
    </>
  );
}

function ScannerControls({ notice, actions }) {
  return (
    <Stack>
      {notice && <Notice tone="warning" message={notice.message} action={notice.action} />}
      {/* A second row of tiles would cover the viewfinder's hint. */}
      <ActionTiles actions={actions} maxFontScale={1.4} />
    </Stack>
  );
}
