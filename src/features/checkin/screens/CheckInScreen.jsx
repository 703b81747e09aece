import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, CodeScanner, Screen, Text } from '../../../components';
import DoorFrame from '../components/DoorFrame';
import DoorStatus from '../components/DoorStatus';
import VerdictBanner from '../components/VerdictBanner';
import { useCheckIn } from '../hooks/useCheckIn';
import { useGuestList } from '../hooks/useGuestList';

const TITLE = 'Check-in';

export default function CheckInScreen() {
  return <DoorFrame title={TITLE}>{(event) => <TicketScanner event={event} />}</DoorFrame>;
}

function TicketScanner({ event }) {
  const navigation = useNavigation();
  const guestList = useGuestList(event);
  const { verdict, checkInCode, undoVerdict, clearVerdict } = useCheckIn(event, guestList.data);
  const [isTorchOn, setTorchOn] = useState(false);

  function openSearch() {
    clearVerdict();
    navigation.navigate('CheckInSearch', { orgId: event.orgId, eventId: event.id });
  }

  return (
    <Screen
      title={TITLE}
      offlineNote="Scans sync later."
      actions={[
        {
          icon: isTorchOn ? 'flashlight' : 'flashlight-outline',
          label: isTorchOn ? 'Turn the light off' : 'Turn the light on',
          onPress: () => setTorchOn(!isTorchOn),
        },
      ]}
      top={<DoorStatus event={event} guestList={guestList} />}
      footer={<Button kind="tinted" icon="search" title="Search by name" onPress={openSearch} />}
    >
      <CodeScanner
        onCode={checkInCode}
        torch={isTorchOn}
        hint={verdict ? null : "Point at the ticket's QR code"}
        reason="Lapel uses the camera to read tickets."
        denied={
          <Text tone="secondary" align="center">
            You can still check people in by name.
          </Text>
        }
      >
        {verdict && (
          <VerdictBanner verdict={verdict} onUndo={undoVerdict} onDismiss={clearVerdict} />
        )}
      </CodeScanner>
    </Screen>
  );
}
