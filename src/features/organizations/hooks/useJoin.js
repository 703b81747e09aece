import { toast } from '../../../components';
import { useCommand, useDevice } from '../../../data';
import { joinedMessage } from '../services/wording';
import { useEnterOrg } from './useEnterOrg';

export function useJoin() {
  const { haptics } = useDevice();
  const { run, isBusy } = useCommand('joinOrganization');
  const { enter, isEntering } = useEnterOrg();

  async function join({ code }) {
    const outcome = await run({ code });
    haptics.success();
    toast.show(joinedMessage(outcome));
    enter(outcome.orgId);
  }

  return { join, isJoining: isBusy || isEntering };
}
