import { countOf } from '@lapel/functions/shared/text';
import { useNavigation } from '@react-navigation/native';
import { Button, Card, MenuRow, Screen } from '../../../components';
import { useOnline } from '../../../data';
import FileIntro from './FileIntro';
import PlanCounts from './PlanCounts';
import ProblemsNotice from './ProblemsNotice';
import TaskProgress from './TaskProgress';

/** The progress and then the result of a started `useImportWriter`. */
export default function ImportOutcome({ title, writer, problems }) {
  const navigation = useNavigation();
  const isOnline = useOnline();
  const { progress, counts, undoImport } = writer;

  if (progress) {
    return (
      <Screen title={title}>
        <TaskProgress title={progress.label} value={progress.value} />
      </Screen>
    );
  }

  function openContacts() {
    navigation.navigate(
      'Tabs',
      { screen: 'Community', params: { pane: 'contacts' } },
      { pop: true },
    );
  }

  return (
    <Screen scroll title={title} footer={<Button title="See my contacts" onPress={openContacts} />}>
      <FileIntro
        icon="checkmark"
        title={`${countOf(counts.new + counts.updated, 'contact')} imported`}
        hint={isOnline ? 'Only you can see them.' : "They'll sync when you're back online."}
      />
      <PlanCounts counts={counts} />
      <ProblemsNotice problems={problems} />
      <Card divided>
        {/* Replaces this screen, because undoing the import after a merge would delete merged data. */}
        <MenuRow
          icon="git-merge-outline"
          title="Check for duplicates"
          hint="Find people who are now saved twice."
          onPress={() => navigation.replace('DuplicateContacts')}
        />
        <MenuRow danger icon="arrow-undo-outline" title="Undo this import" onPress={undoImport} />
      </Card>
    </Screen>
  );
}
