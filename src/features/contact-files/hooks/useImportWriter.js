import { splitIntoChunks } from '@lapel/functions/shared/collections';
import { countPlanEntries } from '@lapel/functions/shared/contact-files/planImport';
import { yieldToEventLoop } from '@lapel/functions/shared/tasks';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { toast, useDialogs } from '../../../components';
import { useDevice, useUid } from '../../../data';
import { useContactActions } from '../../contacts';
import { buildImportChanges, buildUndoImportChanges } from '../services/importChanges';

// The Firestore SDK applies a batch in time that is quadratic in its size.
const ENTRIES_PER_WRITE = 100;

/** Queues plan entries in the outbox. `progress` is null unless a write is under way. */
export function useImportWriter() {
  const uid = useUid();
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const { confirm } = useDialogs();
  const { writeChanges } = useContactActions();
  const [progress, setProgress] = useState(null);
  const [savedEntries, setSavedEntries] = useState(null);

  /** Resolves false if storage is full. A retry plans again and skips what was written. */
  async function writeEntries(entries, label, buildChanges) {
    try {
      const batches = splitIntoChunks(entries, ENTRIES_PER_WRITE);
      for (const [index, batch] of batches.entries()) {
        setProgress({ label, value: index / batches.length });
        await yieldToEventLoop();
        await writeChanges(batch.flatMap(buildChanges), { label });
      }
      return true;
    } catch (error) {
      toast.error(error);
      return false;
    } finally {
      setProgress(null);
    }
  }

  async function saveEntries(entries) {
    const now = Date.now();
    const buildChanges = (entry) => buildImportChanges(uid, entry, now);
    if (!(await writeEntries(entries, 'Importing contacts', buildChanges))) return;
    haptics.success();
    setSavedEntries(entries);
  }

  async function undoImport() {
    const isConfirmed = await confirm({
      title: 'Undo this import?',
      message: 'The contacts, details and notes that it added will be removed.',
      action: 'Undo import',
      danger: true,
    });
    if (!isConfirmed) return;
    const buildChanges = (entry) => buildUndoImportChanges(uid, entry);
    const entries = [...savedEntries].reverse();
    if (!(await writeEntries(entries, 'Undoing the import', buildChanges))) return;
    toast.show('Import undone.');
    if (navigation.isFocused()) navigation.goBack();
  }

  return {
    progress,
    counts: savedEntries && countPlanEntries(savedEntries),
    isStarted: progress !== null || savedEntries !== null,
    saveEntries,
    undoImport,
  };
}
