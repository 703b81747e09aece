import { findDuplicates } from '@lapel/functions/shared/contact-files/findDuplicates';
import { planMerge } from '@lapel/functions/shared/contact-files/planMerge';
import { getDuplicateSettingsPath } from '@lapel/functions/shared/paths/contact-files';
import { useMemo } from 'react';
import { toast } from '../../../components';
import { addToList, mergeChange, removeFromList, useData, useDocument } from '../../../data';
import { useContacts } from '../../contacts';
import { useRegion } from './useRegion';
import { useTask } from './useTask';

function* findGroupsWithPlans(contacts, region) {
  const groups = [];
  for (const group of yield* findDuplicates(contacts, { region })) {
    groups.push({ ...group, plan: planMerge(group.contacts, { region }) });
    yield 1;
  }
  return groups;
}

/** `query` holds the duplicate groups that the user hasn't dismissed. */
export function useDuplicates() {
  const data = useData();
  const region = useRegion();
  const { data: contacts, error, refetch } = useContacts();
  const settingsPath = getDuplicateSettingsPath(data.uid);
  const dismissedIds = useDocument(settingsPath, { keep: true }).data?.dismissedIds;

  const createTask = useMemo(() => {
    if (!contacts) return null;
    return () => findGroupsWithPlans(contacts, region);
  }, [contacts, region]);
  const task = useTask(createTask);
  const groups = useMemo(() => {
    const hiddenIds = new Set(dismissedIds);
    return task.data?.filter(({ id }) => !hiddenIds.has(id));
  }, [task.data, dismissedIds]);

  const writeDismissedIds = (listChange) =>
    data.write([mergeChange(settingsPath, { dismissedIds: listChange })], { label: 'Duplicates' });

  async function dismissGroup({ id }) {
    const restoreGroup = () => writeDismissedIds(removeFromList([id])).catch(toast.error);
    try {
      await writeDismissedIds(addToList([id]));
      toast.show('Kept separate.', { action: { title: 'Undo', onPress: restoreGroup } });
    } catch (writeError) {
      toast.error(writeError);
    }
  }

  return {
    query: { data: groups, error: error ?? task.error, isLoading: !groups, refetch },
    progress: task.progress,
    isStale: task.isLoading,
    /** The plans of matches that lose no value and so need no decision. */
    losslessPlans: (groups ?? [])
      .filter(({ isMatch, plan }) => isMatch && plan.conflicts.length === 0)
      .map(({ plan }) => plan),
    dismissGroup,
  };
}
