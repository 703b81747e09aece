import { buildMemberBatches } from '@lapel/functions/shared/member-import/batches';
import { countOf } from '@lapel/functions/shared/text';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { toast } from '../../../components';
import { useData } from '../../../data';

const EMPTY_TOTALS = { settledCount: 0, added: 0, updated: 0, unchanged: 0, problems: [] };

/** Adds one batch's outbox outcome to `totals`. A refusal rejects each of its rows. */
function addOutcome(totals, batch, { result, refusal }, membersByEmail) {
  const rejections =
    result?.rejected ??
    batch.map(({ email }) => ({ email, problem: refusal.message.replace(/\.$/, '') }));
  const problems = rejections.map(({ email, problem }) => {
    const { rowNumber, name } = membersByEmail.get(email);
    return `Row ${rowNumber} (${name}) was left out: ${problem}.`;
  });
  return {
    settledCount: totals.settledCount + batch.length,
    added: totals.added + (result?.added ?? 0),
    updated: totals.updated + (result?.updated ?? 0),
    unchanged: totals.unchanged + (result?.unchanged ?? 0),
    problems: [...totals.problems, ...problems],
  };
}

/**
 * Sends members through the outbox, so an import continues after an outage or a restart. `upload`
 * is null until one starts.
 */
export function useMemberUpload(orgId) {
  const data = useData();
  const queryClient = useQueryClient();
  const [upload, setUpload] = useState(null);

  async function enqueueBatches(batches) {
    const operations = [];
    for (const batch of batches) {
      const label = `Importing ${countOf(batch.length, 'member')}`;
      const options = { label, orderKey: `importMembers/${orgId}` };
      operations.push(await data.enqueue('importMembers', { orgId, members: batch }, options));
    }
    return operations;
  }

  async function uploadMembers(members) {
    const memberCount = members.length;
    const membersByEmail = new Map(members.map((member) => [member.email, member]));
    const batches = buildMemberBatches(members);
    let totals = EMPTY_TOTALS;
    setUpload({ ...totals, memberCount });
    try {
      const operations = await enqueueBatches(batches);
      for (const [index, { settled }] of operations.entries()) {
        totals = addOutcome(totals, batches[index], await settled, membersByEmail);
        setUpload({ ...totals, memberCount });
      }
      queryClient.invalidateQueries({ queryKey: ['command', 'listMemberOffers'] });
    } catch (error) {
      toast.error(error);
      setUpload(null);
    }
  }

  return { upload, uploadMembers };
}
