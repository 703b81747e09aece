import { StyleSheet } from 'react-native';
import { IconTile, Inline, RadioMark, Row, Skeleton, Text } from '../../../components';
import { useMembershipStatus } from '../hooks/useMembershipStatus';
import { useOrganization } from '../hooks/useOrganization';
import { membershipLine } from '../services/wording';
import OrgLogo from './OrgLogo';
import StatusPill from './StatusPill';

export default function MembershipRow({ membership, isActive, onPress }) {
  const { data: org, error, refetch } = useOrganization(membership.orgId);
  const status = useMembershipStatus(membership, org);

  if (error) {
    const tile = <IconTile icon="cloud-offline-outline" tone="neutral" size={47} />;
    return (
      <Row
        leading={tile}
        title="This one didn't load"
        subtitle={error.message}
        lines={2}
        onPress={refetch}
      />
    );
  }
  if (!org) return <Skeleton count={1} />;

  return (
    <Row
      role="radio"
      aria-checked={isActive}
      leading={<OrgLogo org={org} />}
      title={org.name}
      lines={2}
      subtitle={
        <Inline wrap gap={6} style={styles.standing}>
          <StatusPill status={status} guest={membership.guest} />
          <Text variant="secondary">{membershipLine(membership)}</Text>
        </Inline>
      }
      trailing={<RadioMark isSelected={isActive} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  standing: { marginTop: 2 },
});
