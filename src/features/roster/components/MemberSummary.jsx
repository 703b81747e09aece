import { formatDate } from '@lapel/functions/shared/format';
import { statusOf } from '@lapel/functions/shared/membership';
import { roleLine } from '@lapel/functions/shared/profile';
import { StyleSheet } from 'react-native';
import { Avatar, Card, Inline, Pill, Stack, Text } from '../../../components';
import { useCommandQuery, useNow } from '../../../data';
import { useTheme } from '../../../theme';
import { StatusPill, useActiveOrg } from '../../organizations';
import { describeMember } from '../services/labels';

export default function MemberSummary({ member }) {
  const { org } = useActiveOrg();
  const { isLargeText } = useTheme();
  const status = statusOf({ membership: member, timezone: org.timezone, now: useNow() });
  const { userId, name, photoUrl, guest, role, startDate, expiryDate } = member;
  const profileInput = status === 'cancelled' ? null : { userId };
  const profile = useCommandQuery('viewProfile', profileInput).data?.profile;
  const occupation = profile && roleLine(profile);
  const facts = [
    { label: 'Member no.', value: member.memberNumber },
    { label: 'Tier', value: member.tier },
    {
      label: startDate ? 'Member since' : 'Added',
      value: formatDate(startDate ?? member.createdAt),
    },
    { label: 'Expiry', value: expiryDate && formatDate(expiryDate) },
    { label: 'Email', value: member.email },
  ].filter(({ value }) => value);

  return (
    <>
      <Stack gap="sm" align="center">
        <Avatar id={userId} name={name} photoUrl={photoUrl} size={80} />
        <Text role="heading" aria-level={2} variant="title" align="center">
          {name}
        </Text>
        {occupation ? (
          <Text tone="secondary" align="center">
            {occupation}
          </Text>
        ) : null}
        <Inline wrap justify="center">
          <StatusPill status={status} guest={guest} />
          {role === 'staff' && <Pill label="Staff" icon="shield-checkmark" tone="neutral" />}
          {!member.standingUntil && <Text variant="secondary">{describeMember(member)}</Text>}
        </Inline>
      </Stack>
      <Card>
        <Inline wrap gap="md" align="flex-start">
          {facts.map(({ label, value }) => (
            <Stack
              key={label}
              accessible
              gap={2}
              style={isLargeText ? styles.fullWidthFact : styles.fact}
            >
              <Text variant="label">{label}</Text>
              <Text selectable weight="medium">
                {value}
              </Text>
            </Stack>
          ))}
        </Inline>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  fact: { flexBasis: '40%', flexGrow: 1 },
  fullWidthFact: { width: '100%' },
});
