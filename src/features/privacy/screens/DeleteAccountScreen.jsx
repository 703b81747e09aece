import { Button, Card, MenuRow, Notice, Screen, Text } from '../../../components';
import FactList from '../components/FactList';
import { useDeletionRequest } from '../hooks/useDeletionRequest';

const DELETED_DATA = [
  'Your profile, photos and sign-in',
  'Your business card, for everyone who has it',
  'Your contacts and notes',
  "Your memberships and tickets, which aren't refunded",
];
const RETAINED_DATA = [
  'Your messages, without your name or photos',
  'Your payments, without your name',
  'Notes that other people wrote about you',
];

export default function DeleteAccountScreen({ navigation }) {
  const { requestCode, isRequesting, errorMessage, errorAction } = useDeletionRequest();
  return (
    <Screen
      scroll
      title="Delete my account"
      footer={
        <>
          {errorMessage && <Notice tone="danger" message={errorMessage} action={errorAction} />}
          <Button
            kind="danger"
            title="Email me a code to confirm"
            busy={isRequesting}
            onPress={requestCode}
          />
        </>
      }
    >
      <Text tone="secondary">
        {"This removes you from Lapel and from all of your organizations. It can't be undone."}
      </Text>
      <FactList title="What's deleted" facts={DELETED_DATA} icon="close-circle" tone="danger" />
      <FactList title="What stays" facts={RETAINED_DATA} icon="archive-outline" tone="icon" />
      <Card divided>
        <MenuRow
          icon="download-outline"
          title="Download your data first"
          hint="You won't be able to afterwards"
          onPress={() => navigation.navigate('DownloadData')}
        />
      </Card>
    </Screen>
  );
}
