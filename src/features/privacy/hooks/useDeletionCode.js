import { useCommand } from '../../../data';
import { useCodeEntry } from '../../auth';

/** After `deleteAccount` succeeds, `useSignOutOnDeletion` ends the session. */
export function useDeletionCode() {
  const requestCommand = useCommand('requestDeletionCode');
  const deleteCommand = useCommand('deleteAccount');
  return useCodeEntry({
    requestCode: () => requestCommand.run(),
    submitCode: (code) => deleteCommand.run({ code }),
  });
}
