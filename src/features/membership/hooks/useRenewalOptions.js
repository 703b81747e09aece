import { renewedExpiry } from '@lapel/functions/shared/membership';
import { getEarlyRenewalMessage, listRenewalTiers } from '@lapel/functions/shared/renewal';
import { useNow } from '../../../data';
import { useActiveOrg, useTiers } from '../../organizations';

/** The tiers that the member may choose, each with `nextExpiryDate` and `earlyMessage`. */
export function useRenewalOptions() {
  const { org, membership } = useActiveOrg();
  const tiers = useTiers();
  const now = useNow();
  if (!tiers.data) return tiers;

  const term = { expiryDate: membership.expiryDate, timezone: org.timezone, now };
  const options = listRenewalTiers({ tiers: tiers.data, membership }).map((tier) => ({
    ...tier,
    isCurrent: tier.id === membership.tierId,
    nextExpiryDate: renewedExpiry({ ...term, periodMonths: tier.periodMonths }),
    earlyMessage: getEarlyRenewalMessage({ ...term, tier }),
  }));
  return { ...tiers, data: options };
}
