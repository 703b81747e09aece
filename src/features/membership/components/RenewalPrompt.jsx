import { addDays, dateIn } from '@lapel/functions/shared/dates';
import { formatDate } from '@lapel/functions/shared/format';
import { useNavigation } from '@react-navigation/native';
import { Button, Notice, Stack, Text } from '../../../components';
import { useNow } from '../../../data';
import { formatTierPrice, useActiveOrg } from '../../organizations';
import { useRenewalOptions } from '../hooks/useRenewalOptions';

// Earlier than this the button is secondary, so a member who has just paid isn't urged to pay again.
const DUE_SOON_DAYS = 60;

/** The member's next step beneath the card: wait for approval, choose a tier, pay or renew. */
export default function RenewalPrompt() {
  const navigation = useNavigation();
  const { org, membership, status } = useActiveOrg();
  const { data: options } = useRenewalOptions();
  const today = dateIn(org.timezone, useNow());
  const currentTier = options?.find(({ isCurrent }) => isCurrent);
  const openRenewal = () => navigation.navigate('Renew');

  if (!membership.approved) {
    return (
      <Notice icon="hourglass-outline" title="Staff have your request">
        {"You'll be told when they approve it. Until then you can see events and general news."}
      </Notice>
    );
  }
  if (options?.length === 0) {
    return <Notice tone="neutral">The staff of {org.name} arrange tiers and renewals.</Notice>;
  }
  if (!currentTier || currentTier.earlyMessage) {
    return (
      <Button
        kind={status === 'active' ? 'tinted' : 'primary'}
        title={status === 'pending' ? 'Choose a tier' : 'Renew or change tier'}
        onPress={openRenewal}
      />
    );
  }

  const price = formatTierPrice(currentTier, org.currency);
  const nextExpiry = formatDate(currentTier.nextExpiryDate);
  const isDue = status !== 'active' || membership.expiryDate <= addDays(today, DUE_SOON_DAYS);
  return (
    <Stack gap="sm">
      <Button
        kind={isDue ? 'primary' : 'tinted'}
        title={`${status === 'pending' ? 'Join' : 'Renew'} · ${price}`}
        onPress={openRenewal}
      />
      <Text variant="secondary" align="center">
        {status === 'pending' ? 'Joining' : 'Renewing'} today runs to {nextExpiry}
      </Text>
    </Stack>
  );
}
