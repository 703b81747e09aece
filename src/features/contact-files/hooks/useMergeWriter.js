import { countOf, formatCount } from '@lapel/functions/shared/text';
import { toast } from '../../../components';
import { useDevice, useUid } from '../../../data';
import { useContactActions } from '../../contacts';
import { buildMergeChanges } from '../services/mergeChanges';

/** Returns `applyMerges(plans)`, which offers Undo and resolves whether the merges were queued. */
export function useMergeWriter() {
  const uid = useUid();
  const { haptics } = useDevice();
  const { writeChanges } = useContactActions();

  return async function applyMerges(plans) {
    const now = Date.now();
    const merges = plans.map((plan) => buildMergeChanges(uid, plan, now));
    const changes = merges.flatMap((merge) => merge.changes);
    const undoChanges = merges.flatMap((merge) => merge.undoChanges);
    const contactCount = plans.reduce((count, { duplicates }) => count + duplicates.length + 1, 0);
    const undoMerges = () =>
      writeChanges(undoChanges, { label: 'Undoing a merge' }).catch(toast.error);

    try {
      await writeChanges(changes, { label: `Merging ${countOf(contactCount, 'contact')}` });
    } catch (error) {
      toast.error(error);
      return false;
    }
    haptics.success();
    toast.show(`${countOf(contactCount, 'contact')} merged into ${formatCount(plans.length)}.`, {
      action: { title: 'Undo', onPress: undoMerges },
    });
    return true;
  };
}
