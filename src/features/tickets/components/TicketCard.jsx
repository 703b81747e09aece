import { formatDateTime } from '@lapel/functions/shared/format';
import { joinLabels } from '@lapel/functions/shared/text';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Card, Cover, Inline, Stack, Text } from '../../../components';
import { space, useTheme } from '../../../theme';
import TicketStatusPill from './TicketStatusPill';

/** The frame of a ticket. `children` is its QR code, or the reason that it has none. */
export default function TicketCard({ registration, seatLabel, status, children }) {
  const { eventId, coverUrl, eventTitle, startAt, timezone, venueName } = registration;
  const { isLargeText } = useTheme();
  const Details = isLargeText ? Stack : Inline;
  return (
    <Card padded={false}>
      <Cover id={eventId} path={coverUrl} height={72} />
      <View style={styles.section}>
        <Text variant="headline">{eventTitle}</Text>
        <Text variant="secondary">
          {joinLabels(formatDateTime(startAt, { timezone, withZone: true }), venueName)}
        </Text>
      </View>
      <DashedLine />
      <View style={styles.code}>{children}</View>
      <View style={styles.section}>
        <Details gap="md" align="flex-start">
          <Detail label="Attendee" value={registration.attendeeName} />
          <Detail label={seatLabel} value={registration.ticketTypeName} />
          <TicketStatusPill status={status} />
        </Details>
      </View>
    </Card>
  );
}

function Detail({ label, value }) {
  const { isLargeText } = useTheme();
  return (
    <Stack fill={!isLargeText} gap={1}>
      <Text variant="secondary">{label}</Text>
      <Text variant="rowTitle" numberOfLines={isLargeText ? undefined : 2}>
        {value}
      </Text>
    </Stack>
  );
}

// Drawn in SVG, because iOS cannot dash a border on one side only.
function DashedLine() {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height={2}>
      <Line
        x1="0"
        x2="100%"
        y1={1}
        y2={1}
        stroke={colors.border}
        strokeWidth={2}
        strokeDasharray="6 5"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  section: { gap: 2, padding: space.lg },
  code: { paddingTop: space.md },
});
