import { Card, Inline, MenuRow, Screen, Section, Text } from '../../../components';
import { useNow } from '../../../data';
import { StaffToolsRow, StatusPill, useActiveOrg, useTiers } from '../../organizations';
import BenefitList from '../components/BenefitList';
import GuestCard from '../components/GuestCard';
import MembershipCard from '../components/MembershipCard';
import MembershipSettings from '../components/MembershipSettings';
import RenewalPrompt from '../components/RenewalPrompt';
import { useLeaveOrganization } from '../hooks/useLeaveOrganization';
import { describeStanding, parseBenefits } from '../services/labels';

export default function MembershipScreen({ navigation }) {
  const { orgId, org, membership, status, isStaff, inStanding } = useActiveOrg();
  const { leaveOrganization, isLeaving } = useLeaveOrganization();
  const now = useNow();
  const tier = useTiers().data?.find(({ id }) => id === membership.tierId);
  const benefits = tier && !membership.guest ? parseBenefits(tier.benefits) : [];

  const actions = [
    isStaff && {
      icon: 'scan-outline',
      label: 'Verify a card',
      onPress: () => navigation.navigate('VerifyMember'),
    },
    {
      icon: 'receipt-outline',
      label: 'Receipts',
      onPress: () => navigation.navigate('Receipts', { orgId }),
    },
  ];

  return (
    <Screen scroll title="Membership" actions={actions} offlineNote="Your card still works.">
      {membership.guest ? (
        <GuestCard org={org} />
      ) : (
        <>
          <MembershipCard org={org} membership={membership} status={status} />
          <Inline wrap justify="space-between">
            <StatusPill status={status} />
            <Text variant="secondary">
              {describeStanding({ membership, status, timezone: org.timezone, now })}
            </Text>
          </Inline>
          <RenewalPrompt />
        </>
      )}
      <StaffToolsRow />
      {benefits.length > 0 && (
        <Section title={inStanding ? 'Your benefits' : `${tier.name} benefits`}>
          <BenefitList benefits={benefits} />
        </Section>
      )}
      <MembershipSettings tier={tier} />
      <Card divided>
        <MenuRow
          danger
          icon="exit-outline"
          title={`Leave ${org.name}`}
          disabled={isLeaving}
          onPress={leaveOrganization}
        />
      </Card>
    </Screen>
  );
}
