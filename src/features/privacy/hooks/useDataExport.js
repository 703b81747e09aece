import { dateIn } from '@lapel/functions/shared/dates';
import { toast } from '../../../components';
import { useCommand, useDevice } from '../../../data';

const SHARE_FAILED = "The file couldn't be saved. Check your phone's free space and try again.";

function buildExportFile({ text, gzipBase64 }) {
  const name = `Lapel data ${dateIn(undefined, Date.now())}.json`;
  return gzipBase64
    ? { name: `${name}.gz`, mimeType: 'application/gzip', base64: gzipBase64 }
    : { name, mimeType: 'application/json', text };
}

export function useDataExport() {
  const { share } = useDevice();
  const exportCommand = useCommand('exportPersonalData');

  async function downloadData() {
    try {
      const file = buildExportFile(await exportCommand.run());
      await share.file(file).catch(() => toast.error(SHARE_FAILED));
    } catch (error) {
      toast.error(error);
    }
  }

  return { downloadData, isPreparing: exportCommand.isBusy };
}
