import { useState } from 'react';
import { toast, useDialogs } from '../../../components';
import { useCommand, useCommandQuery, useDevice } from '../../../data';
import { useEnterOrg } from './useEnterOrg';

const NO_OFFERS = [];
const REFRESH_OFFERS = { refreshes: ['listMyMemberOffers'] };

/** The imported memberships that wait for the signed-in address. */
export function useMemberOffers() {
  const query = useCommandQuery('listMyMemberOffers', {}, { refetchOnMount: 'always' });
  return query.data ?? NO_OFFERS;
}

export function useOfferResponses() {
  const { haptics } = useDevice();
  const { confirm } = useDialogs();
  const { enter } = useEnterOrg();
  const acceptCommand = useCommand('acceptMemberOffer', REFRESH_OFFERS);
  const declineCommand = useCommand('declineMemberOffer', REFRESH_OFFERS);
  const [acceptingOrgId, setAcceptingOrgId] = useState(null);

  async function acceptOffer({ org }) {
    setAcceptingOrgId(org.id);
    try {
      await acceptCommand.run({ orgId: org.id });
      haptics.success();
      toast.show(`Welcome to ${org.name}.`);
      enter(org.id);
    } catch (error) {
      toast.error(error);
    } finally {
      setAcceptingOrgId(null);
    }
  }

  async function declineOffer({ org }) {
    const isConfirmed = await confirm({
      title: 'Decline this membership?',
      message: `The staff of ${org.name} will see that you declined.`,
      action: 'Decline',
      danger: true,
    });
    if (isConfirmed) await declineCommand.run({ orgId: org.id }).catch(toast.error);
  }

  return { acceptOffer, declineOffer, acceptingOrgId };
}
