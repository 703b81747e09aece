import { MAX_FILE_BYTES } from '@lapel/functions/shared/contact-files/readText';
import { useMemo, useState } from 'react';
import { toast } from '../../../components';
import { isRefusal, useDevice } from '../../../data';
import { useTask } from './useTask';

const UNREADABLE_FILE = "That file couldn't be opened. Save it to your phone and try again.";

/** Tags the result with its `file`, so that a previous file's result is never shown for this one. */
function* readTaggedFile(readFile, file, options) {
  return { ...(yield* readFile(file.bytes, options)), file };
}

/** Picks a file and reads it with the task `readFile(bytes, options)`, again as options change. */
export function useImportFile(readFile) {
  const { files } = useDevice();
  const [file, setFile] = useState(null);
  const [options, setOptions] = useState({});
  const [isPicking, setPicking] = useState(false);

  const createTask = useMemo(() => {
    if (!file) return null;
    return () => readTaggedFile(readFile, file, options);
  }, [readFile, file, options]);
  const { data, error, isLoading, progress } = useTask(createTask);
  const result = data?.file === file ? data : undefined;

  async function pickFile() {
    setPicking(true);
    try {
      // No type filter: Android providers label CSV and vCard files with many MIME types.
      const picked = await files.pick({ maxBytes: MAX_FILE_BYTES });
      if (!picked) return;
      setFile({ name: picked.name, bytes: await picked.bytes() });
      setOptions({});
    } catch (pickError) {
      toast.error(isRefusal(pickError) ? pickError : UNREADABLE_FILE);
    } finally {
      setPicking(false);
    }
  }

  return {
    fileName: file?.name,
    result,
    error,
    progress,
    options,
    isPicking,
    isReading: isLoading,
    needsDateOrder: Boolean(result?.dateAmbiguity) && !options.dateOrder,
    pickFile,
    changeOptions: (changes) => setOptions((previous) => ({ ...previous, ...changes })),
  };
}
