import { countOf, formatCount } from '@lapel/functions/shared/text';
import { useNavigation } from '@react-navigation/native';
import { Button, Card, MenuRow, Screen, toast } from '../../../components';
import { useDevice, useOnline } from '../../../data';
import { CountTiles, FileIntro, ProblemsNotice, TaskProgress } from '../../contact-files';
import { useActiveOrg } from '../../organizations';

function describeOutcome({ added, updated, problems }) {
  if (added + updated > 0) {
    return {
      icon: 'checkmark',
      title: `${countOf(added + updated, 'member')} imported`,
      hint: 'Each membership is waiting for its owner to sign in with that address and accept it.',
    };
  }
  return {
    icon: 'remove-outline',
    tone: 'neutral',
    title: 'Nothing changed',
    hint:
      problems.length > 0
        ? 'Check the rows that were left out.'
        : 'These members were imported before.',
  };
}

/** The progress and then the result of a `useMemberUpload` upload. */
export default function UploadOutcome({ title, upload, fileProblems }) {
  const navigation = useNavigation();
  const isOnline = useOnline();
  const { share } = useDevice();
  const { org } = useActiveOrg();
  const { settledCount, memberCount } = upload;

  if (settledCount < memberCount) {
    return (
      <Screen title={title}>
        <TaskProgress
          title={`Importing ${countOf(memberCount, 'member')}`}
          hint={
            isOnline
              ? `${formatCount(settledCount)} done`
              : "This will continue when you're back online."
          }
          value={settledCount / memberCount}
        />
      </Screen>
    );
  }

  function shareInstructions() {
    const message = `${org.name} now uses the Lapel app. Install it and sign in with the email address that we have for you: your membership is waiting there.`;
    share.text({ title: `${org.name} on Lapel`, message }).catch(toast.error);
  }

  const tiles = [
    { label: 'New', count: upload.added },
    { label: 'Updated', count: upload.updated },
    { label: 'Unchanged', count: upload.unchanged },
  ];
  return (
    <Screen
      scroll
      title={title}
      footer={<Button title="Done" onPress={() => navigation.goBack()} />}
    >
      <FileIntro {...describeOutcome(upload)} />
      <CountTiles tiles={tiles} />
      <ProblemsNotice problems={[...upload.problems, ...fileProblems]} />
      <Card divided>
        <MenuRow
          icon="share-outline"
          title="Tell your members"
          hint="Lapel hasn't emailed them. Share how to sign in."
          onPress={shareInstructions}
        />
        <MenuRow
          icon="time-outline"
          title="Invited members"
          hint="See who hasn't accepted yet."
          onPress={() => navigation.navigate('InvitedMembers')}
        />
      </Card>
    </Screen>
  );
}
