import { MAX_FILE_TIERS } from '@lapel/functions/shared/member-import/assignTiers';
import { countOf } from '@lapel/functions/shared/text';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card, Icon, Inline, Notice, Pill, Row, Section } from '../../../components';

function TierRow({ group, onPress }) {
  const title = group.name || 'No tier in the file';
  const tierName = group.tier?.name ?? 'Choose a tier';
  const subtitle = countOf(group.memberCount, 'member');
  return (
    <Row
      title={title}
      subtitle={subtitle}
      label={`${title}, ${subtitle}: ${tierName}`}
      trailing={
        <Inline gap="xs" align="center" style={styles.tier}>
          <Pill label={tierName} tone={group.tier ? 'accent' : 'warning'} />
          <Icon name="chevron-down" size={16} />
        </Inline>
      }
      onPress={onPress}
    />
  );
}

export default function TierAssignment({ tierGroups, onChoose }) {
  const navigation = useNavigation();
  if (tierGroups.length === 0) return null;
  if (tierGroups.length > MAX_FILE_TIERS) {
    const message = `The tier column holds ${countOf(tierGroups.length, 'different value')}. Open Columns to choose the right one.`;
    return <Notice tone="warning" message={message} />;
  }
  return (
    <Section
      title="Tiers"
      action={{ title: 'Edit tiers', onPress: () => navigation.navigate('Tiers') }}
    >
      <Card divided>
        {tierGroups.map((group) => (
          <TierRow key={group.key} group={group} onPress={() => onChoose(group)} />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  tier: { flexShrink: 1 },
});
