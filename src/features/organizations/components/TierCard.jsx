import { buildRosterCountQuery } from '@lapel/functions/shared/queries/roster';
import { getRosterCriteria } from '@lapel/functions/shared/roster';
import { countOf } from '@lapel/functions/shared/text';
import { useNavigation } from '@react-navigation/native';
import { Card, Icon, IconTile, Inline, Pill, Stack, Text } from '../../../components';
import { useCount } from '../../../data';
import { useActiveOrg } from '../hooks/useActiveOrg';
import { formatTierPrice } from '../services/tiers';

export default function TierCard({ item: tier }) {
  const navigation = useNavigation();
  const { orgId, org } = useActiveOrg();
  const criteria = getRosterCriteria({ orgId, filter: 'all', tierId: tier.id });
  const { data: memberCount } = useCount(buildRosterCountQuery(criteria));
  const isJoinTier = org.joinTierId === tier.id;

  return (
    <Card onPress={() => navigation.navigate('EditTier', { tierId: tier.id })}>
      <Inline gap="md">
        <IconTile icon="ribbon-outline" size={47} />
        <Stack fill gap={2}>
          <Inline wrap gap={6}>
            <Text variant="rowTitle">{tier.name}</Text>
            {isJoinTier && <Pill label="New members" />}
            {!tier.selectable && <Pill label="Staff assign it" tone="neutral" />}
          </Inline>
          <Text variant="secondary">
            {formatTierPrice(tier, org.currency)}
            {memberCount !== undefined && ` · ${countOf(memberCount, 'member')}`}
          </Text>
        </Stack>
        <Icon name="chevron-forward" size={18} />
      </Inline>
    </Card>
  );
}
