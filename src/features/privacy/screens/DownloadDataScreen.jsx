import { Button, Card, MenuRow, Notice, Screen, Text } from '../../../components';
import FactList from '../components/FactList';
import { useDataExport } from '../hooks/useDataExport';

const INCLUDED_DATA = [
  'Your profile, business card and settings',
  'Your contacts, their cards and your private notes',
  'Your memberships, tickets and payments',
  'The messages you sent and the reports you made',
  'Links to your photos. They stop working if you delete your account, so save any you want to keep',
];

export default function DownloadDataScreen({ navigation }) {
  const { downloadData, isPreparing } = useDataExport();
  return (
    <Screen
      scroll
      title="Download my data"
      footer={
        <Button
          icon="download-outline"
          title={isPreparing ? 'Preparing your file' : 'Get my file'}
          busy={isPreparing}
          onPress={downloadData}
        />
      }
    >
      <Text tone="secondary">
        Get a copy of what Lapel holds about you, from all of your organizations, in one JSON file.
      </Text>
      <FactList title="What's in it" facts={INCLUDED_DATA} icon="checkmark-circle" tone="accent" />
      <Notice
        tone="neutral"
        icon="lock-closed-outline"
        message="Anyone who has the file can read your notes and messages. Keep it somewhere private."
      />
      <Card divided>
        <MenuRow
          icon="people-outline"
          title="Only need your contacts?"
          hint="Export them for an address book or spreadsheet"
          onPress={() => navigation.navigate('ExportContacts')}
        />
      </Card>
    </Screen>
  );
}
