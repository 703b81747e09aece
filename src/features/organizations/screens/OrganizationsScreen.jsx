import { Card, MenuRow, QueryView, Screen, Stack } from '../../../components';
import CreateOrganizationRow from '../components/CreateOrganizationRow';
import JoinByCode from '../components/JoinByCode';
import MemberOffers from '../components/MemberOffers';
import MembershipRow from '../components/MembershipRow';
import { useActiveOrg } from '../hooks/useActiveOrg';
import { useEnterOrg } from '../hooks/useEnterOrg';
import { useMemberships } from '../hooks/useMemberships';
import { liveMemberships } from '../services/memberships';

const EMPTY = {
  icon: 'people-outline',
  title: 'No organizations yet',
  hint: 'Join one with the code from your invitation, or create your own.',
};

export default function OrganizationsScreen({ navigation }) {
  const all = useMemberships();
  const { orgId, org, isStaff } = useActiveOrg();
  const { enter } = useEnterOrg();

  return (
    <Screen scroll title="Organizations">
      <Stack gap="xl">
        <MemberOffers />
        <QueryView
          compact
          query={{ ...all, data: all.data && liveMemberships(all.data) }}
          empty={EMPTY}
        >
          {(memberships) => (
            <Card divided role="radiogroup" aria-label="Active organization">
              {memberships.map((membership) => (
                <MembershipRow
                  key={membership.id}
                  membership={membership}
                  isActive={membership.orgId === orgId}
                  onPress={() => enter(membership.orgId)}
                />
              ))}
            </Card>
          )}
        </QueryView>
        <JoinByCode />
        <Card divided>
          {isStaff && (
            <MenuRow
              icon="person-add-outline"
              title="Invite people"
              hint={`Share the code for ${org.name}`}
              onPress={() => navigation.navigate('Invite')}
            />
          )}
          <CreateOrganizationRow />
        </Card>
      </Stack>
    </Screen>
  );
}
