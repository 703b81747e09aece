import { dateIn } from '@lapel/functions/shared/dates';
import { toast } from '../../../components';
import { useCommand, useDevice } from '../../../data';

const SHARE_FAILED = "The file couldn't be saved. Check your phone's free space and try again.";

export function useDataExport() {
  const { share } = useDevice();
  const exportCommand = useCommand('exportPersonalData');

  async function downloadData() {
    try {
      const { text } = await exportCommand.run();
      const name = `Lapel data ${dateIn(undefined, Date.now())}.json`;
      await share
        .file({ name, mimeType: 'application/json', text })
        .catch(() => toast.error(SHARE_FAILED));
    } catch (error) {
      toast.error(error);
    }
  }

  return { downloadData, isPreparing: exportCommand.isBusy };
}
