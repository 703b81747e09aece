import { Button, Notice, Screen } from '../../../components';
import { useDevice } from '../../../data';
import AddressBookPicker from '../components/AddressBookPicker';
import FileIntro from '../components/FileIntro';
import ImportOutcome from '../components/ImportOutcome';
import { useAddressBook } from '../hooks/useAddressBook';
import { useImportWriter } from '../hooks/useImportWriter';

const TITLE = 'From your phone';
const TIPS = [
  {
    icon: 'checkmark-circle-outline',
    title: 'You choose who',
    hint: 'Only the people you select are added.',
  },
  {
    icon: 'lock-closed-outline',
    title: 'Private to you',
    hint: "Nobody is told, and staff can't see them.",
  },
  {
    icon: 'git-merge-outline',
    title: 'Nobody twice',
    hint: 'People you already saved are recognized.',
  },
];

function AccessError({ error }) {
  const { links } = useDevice();
  if (error.reason !== 'permission') {
    return <Notice tone="danger" message="Your phone's contacts couldn't be read. Try again." />;
  }
  const action = { title: 'Open Settings', onPress: () => links.openSettings() };
  return <Notice tone="warning" message={error.message} action={action} />;
}

export default function AddressBookImportScreen() {
  const { result, error, isReading, readContacts } = useAddressBook();
  const writer = useImportWriter();

  if (writer.isStarted) return <ImportOutcome title={TITLE} writer={writer} problems={[]} />;
  if (result)
    return (
      <AddressBookPicker title={TITLE} records={result.contacts} onImport={writer.saveEntries} />
    );

  return (
    <Screen
      scroll
      title={TITLE}
      footer={
        <Button
          title="Choose contacts"
          icon="people-outline"
          busy={isReading}
          onPress={readContacts}
        />
      }
    >
      <FileIntro
        icon="phone-portrait-outline"
        title="Add people you already know"
        hint="Lapel will ask to see your phone's contacts, so that you can pick from them."
        tips={TIPS}
      >
        {error && <AccessError error={error} />}
      </FileIntro>
    </Screen>
  );
}
