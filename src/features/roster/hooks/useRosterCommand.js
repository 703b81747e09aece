import { useState } from 'react';
import { newId, useCommand } from '../../../data';

const OUTDATED_READS = ['countRoster', 'searchRoster', 'listMemberPayments', 'count'];

/** Runs the command `name` on `member`. A retry after a failure reuses the same `changeId`. */
export function useRosterCommand(name, { orgId, userId }) {
  const command = useCommand(name, { refreshes: OUTDATED_READS });
  const [changeId, setChangeId] = useState(newId);

  async function runCommand(input) {
    await command.run({ orgId, userId, changeId, ...input });
    setChangeId(newId());
  }

  return { run: runCommand, isBusy: command.isBusy };
}
