import { formatDate } from '@lapel/functions/shared/format';
import { formatMoney } from '@lapel/functions/shared/money';
import { Button, Inline, QueryView, Screen, Stack, Text } from '../../../components';
import { useActiveOrg } from '../../organizations';
import { PaymentStatus } from '../../payments';
import TierOption from '../components/TierOption';
import { useRenewal } from '../hooks/useRenewal';

const NO_TIERS = {
  icon: 'ribbon-outline',
  title: 'No tiers to choose from',
  hint: 'Ask the staff to set up or renew your membership.',
};

export default function RenewScreen() {
  const { org, membership, inStanding } = useActiveOrg();
  const renewal = useRenewal();
  const { options, tier, selectTier, isFirstTerm, isBusy } = renewal;

  return (
    <Screen
      scroll
      title={isFirstTerm ? 'Choose a tier' : 'Renew membership'}
      footer={tier && <RenewalFooter renewal={renewal} currency={org.currency} />}
    >
      <QueryView query={options} empty={NO_TIERS}>
        {(tiers) => (
          <>
            <Text tone="secondary">
              {inStanding
                ? `Renewing adds to your expiry date of ${formatDate(membership.expiryDate)}. A change of tier applies at once.`
                : `Your time with ${org.name} starts today.`}
            </Text>
            <Stack role="radiogroup" aria-label="Tier">
              {tiers.map((option) => (
                <TierOption
                  key={option.id}
                  tier={option}
                  currency={org.currency}
                  isCurrent={option.isCurrent && !isFirstTerm}
                  isSelected={option.id === tier?.id}
                  disabled={isBusy}
                  onSelect={selectTier}
                />
              ))}
            </Stack>
            <Text variant="secondary" align="center">
              Nothing renews or is charged automatically.
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function RenewalFooter({ renewal, currency }) {
  const { tier, payment, isFirstTerm, isBusy, submitRenewal } = renewal;
  const isPaid = tier.price > 0;
  const freeTitle = isFirstTerm ? 'Join for free' : 'Renew for free';
  return (
    <>
      {isPaid && <PaymentStatus payment={payment} />}
      <Inline wrap accessible role="status" justify="space-between">
        <Text tone="secondary">New expiry date</Text>
        <Text variant="section">{formatDate(tier.nextExpiryDate)}</Text>
      </Inline>
      <Button
        title={isPaid ? `Pay ${formatMoney(tier.price, currency)}` : freeTitle}
        busy={isBusy}
        disabled={isPaid && !payment.isAvailable}
        onPress={submitRenewal}
      />
    </>
  );
}
