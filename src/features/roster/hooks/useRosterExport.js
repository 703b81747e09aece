import { CSV_MIME_TYPE } from '@lapel/functions/shared/csv';
import { dateIn } from '@lapel/functions/shared/dates';
import { useState } from 'react';
import { toast } from '../../../components';
import { useCommand, useDevice } from '../../../data';
import { useActiveOrg } from '../../organizations';
import { writeRosterCsv } from '../services/rosterCsv';

/** Shares a CSV file of the members that match `filter` and `tierId`. */
export function useRosterExport({ filter, tierId }) {
  const { orgId, org } = useActiveOrg();
  const { share } = useDevice();
  const { run } = useCommand('exportRoster');
  const [isExporting, setExporting] = useState(false);

  async function fetchMembers() {
    const members = [];
    let cursor = null;
    do {
      const page = await run({ orgId, filter, tierId, cursor });
      members.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return members;
  }

  async function exportRoster() {
    setExporting(true);
    try {
      await share.file({
        name: `${org.name} roster ${dateIn(org.timezone, Date.now())}.csv`,
        mimeType: CSV_MIME_TYPE,
        text: writeRosterCsv(await fetchMembers()),
      });
    } catch (error) {
      toast.error(error);
    } finally {
      setExporting(false);
    }
  }

  return { exportRoster, isExporting };
}
