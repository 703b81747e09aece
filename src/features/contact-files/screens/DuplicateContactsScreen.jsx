import { countOf } from '@lapel/functions/shared/text';
import { Button, QueryList, Screen, Text, useDialogs } from '../../../components';
import DuplicateCard from '../components/DuplicateCard';
import TaskProgress from '../components/TaskProgress';
import { useDuplicates } from '../hooks/useDuplicates';
import { useMergeWriter } from '../hooks/useMergeWriter';

const TITLE = 'Duplicates';
const NO_DUPLICATES = {
  icon: 'checkmark-done-outline',
  title: 'No duplicates',
  hint: 'Contacts who share an email, phone or name will show up here.',
};

function MergeAllButton({ plans, isStale }) {
  const { confirm } = useDialogs();
  const applyMerges = useMergeWriter();
  const title = `Merge ${countOf(plans.length, 'clear match', 'clear matches')}`;

  async function handlePress() {
    const isConfirmed = await confirm({
      title: `${title}?`,
      message: 'They share an email or phone and disagree on nothing. Every note and tag is kept.',
      action: 'Merge',
    });
    if (isConfirmed) await applyMerges(plans);
  }

  return <Button title={title} icon="git-merge-outline" busy={isStale} onPress={handlePress} />;
}

export default function DuplicateContactsScreen() {
  const { query, progress, losslessPlans, isStale, dismissGroup } = useDuplicates();

  if (!query.data && !query.error) {
    return (
      <Screen title={TITLE}>
        <TaskProgress title="Looking for duplicates" value={progress} />
      </Screen>
    );
  }

  const header = query.data?.length > 0 && (
    <Text tone="secondary">These may be saved twice. Merging keeps every note and tag.</Text>
  );
  return (
    <Screen
      title={TITLE}
      footer={
        losslessPlans.length > 1 && <MergeAllButton plans={losslessPlans} isStale={isStale} />
      }
    >
      <QueryList
        padded
        query={query}
        row={DuplicateCard}
        rowProps={{ onDismiss: dismissGroup }}
        header={header}
        empty={NO_DUPLICATES}
      />
    </Screen>
  );
}
