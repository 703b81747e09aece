import { View } from 'react-native';
import { MenuRow, Pill, Text } from '../../../components';
import { joinPromise, tierTerms } from '../services/wording';
import OrgCard from './OrgCard';
import StatusPill from './StatusPill';

export default function Invitation({ invitation }) {
  const { org, tier, joined, status } = invitation;
  return (
    <>
      <OrgCard org={org} coverHeight={104}>
        {joined && <StatusPill status={status} />}
        {tier && <Pill label={`${tier.name} · ${tierTerms(tier, org.currency)}`} />}
        <Text tone="secondary" align="center">
          {joinPromise(invitation)}
        </Text>
      </OrgCard>
      {!joined && (
        <View>
          <MenuRow
            icon="newspaper-outline"
            title="News and events"
            hint="Follow what's on, and register from your phone."
          />
          <MenuRow
            icon="people-outline"
            title="Other members"
            hint="Find people, swap cards and send messages."
          />
          <MenuRow
            icon="lock-closed-outline"
            title="What you share"
            hint="Staff see your profile, never your contacts or notes."
          />
        </View>
      )}
    </>
  );
}
