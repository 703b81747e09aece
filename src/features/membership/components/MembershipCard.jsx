import { coverPalette } from '@lapel/functions/shared/coverArt';
import { formatDate } from '@lapel/functions/shared/format';
import { View } from 'react-native';
import { Inline, Stack, Text } from '../../../components';
import { useNow } from '../../../data';
import { radius, space, themedStyles, useTheme } from '../../../theme';
import { OrgLogo } from '../../organizations';
import { getCardBand } from '../services/labels';
import MembershipQr from './MembershipQr';

const CARD_PADDING = 18;
const LONG_NAME_LENGTH = 30;

export default function MembershipCard({ org, membership, status }) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const now = useNow();
  const band = getCardBand({ membership, status, timezone: org.timezone, now });
  const { name, tier, memberNumber, expiryDate } = membership;
  const nameVariant = name.length > LONG_NAME_LENGTH ? 'rowTitle' : 'title';

  return (
    <View
      role="group"
      aria-label="Membership card"
      style={[styles.card, { backgroundColor: coverPalette(org.id).ground }]}
    >
      <View style={styles.face}>
        <Inline gap={10} wrap={isLargeText}>
          <View style={styles.logoFrame}>
            <OrgLogo org={org} size={30} />
          </View>
          <Text variant="rowTitle" tone="onDark" numberOfLines={2} style={styles.orgName}>
            {org.name}
          </Text>
          <Text
            variant="label"
            tone="onDark"
            numberOfLines={2}
            style={isLargeText ? styles.tierLine : styles.tier}
          >
            {tier}
          </Text>
        </Inline>
        <Stack style={isLargeText ? styles.stackedDetails : styles.details}>
          <Stack fill={!isLargeText}>
            <Text variant={nameVariant} weight="semiBold" tone="onDark">
              {name}
            </Text>
            <View style={styles.facts}>
              <CardFact label="Member no." value={memberNumber} />
              {expiryDate && <CardFact label="Expiry" value={formatDate(expiryDate)} />}
            </View>
          </Stack>
          {status !== 'pending' && <MembershipQr membership={membership} />}
        </Stack>
      </View>
      {band && (
        <Text
          variant="secondary"
          weight="semiBold"
          tone={band.tone === 'danger' ? 'onDark' : 'ink'}
          style={[styles.band, styles[band.tone]]}
        >
          {band.text}
        </Text>
      )}
    </View>
  );
}

function CardFact({ label, value }) {
  return (
    <Stack accessible gap={1}>
      <Text variant="caption" tone="onDarkMuted">
        {label}
      </Text>
      <Text weight="semiBold" tone="onDark">
        {value}
      </Text>
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { overflow: 'hidden', borderRadius: radius.dialog },
  face: { gap: space.lg, padding: CARD_PADDING },
  logoFrame: { padding: 1.5, borderRadius: 10, backgroundColor: colors.white },
  orgName: { flex: 1 },
  tier: { maxWidth: '42%', textAlign: 'right' },
  tierLine: { width: '100%' },
  details: { minHeight: 100, flexDirection: 'row', alignItems: 'flex-end' },
  stackedDetails: { alignItems: 'flex-start' },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.xs },
  band: { paddingHorizontal: CARD_PADDING, paddingVertical: space.sm },
  warning: { backgroundColor: colors.gold },
  danger: { backgroundColor: colors.refused },
}));
