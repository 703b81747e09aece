import { useState } from 'react';
import { toast, useDialogs } from '../../../components';
import { useCommand, useDebouncedValue, usePagedCommand } from '../../../data';
import { useActiveOrg } from '../../organizations';

export function useInvitedMembers() {
  const { orgId } = useActiveOrg();
  const { confirm } = useDialogs();
  const [status, setStatus] = useState('waiting');
  const [searchText, setSearchText] = useState('');
  const debouncedText = useDebouncedValue(searchText.trim());
  const query = usePagedCommand('listMemberOffers', { orgId, status, searchText: debouncedText });
  const withdrawal = useCommand('withdrawMemberOffer', { refreshes: ['listMemberOffers'] });

  async function withdrawOffer(offer) {
    const isConfirmed = await confirm({
      title: `Remove ${offer.name}?`,
      message: `No membership will be waiting for ${offer.email}, unless you import them again.`,
      action: 'Remove',
      danger: true,
    });
    if (!isConfirmed) return;
    try {
      await withdrawal.run({ orgId, offerId: offer.id });
      toast.show(`${offer.name} removed.`);
    } catch (error) {
      toast.error(error);
    }
  }

  return { query, status, setStatus, searchText, setSearchText, withdrawOffer };
}
