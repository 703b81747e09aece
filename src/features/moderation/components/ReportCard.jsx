import { formatListTime, formatRelative } from '@lapel/functions/shared/format';
import { DELETED_ACCOUNT_NAME } from '@lapel/functions/shared/messages';
import { REPORT_REASON_LABELS } from '@lapel/functions/shared/reports';
import { joinLabels } from '@lapel/functions/shared/text';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Avatar, BulletIcon, Card, Inline, Row, Stack, Text } from '../../../components';
import { describeConversation, describeResolution } from '../services/labels';
import ReportActions from './ReportActions';
import ReportedMessage from './ReportedMessage';

/** One message with all of its reports. The first of `reports` is the most recent. */
export default function ReportCard({ item: { reports }, now, onOpenPhoto }) {
  const navigation = useNavigation();
  const [latestReport] = reports;
  const { senderId, sentAt } = latestReport.message;
  const senderName = latestReport.message.senderName || DELETED_ACCOUNT_NAME;
  const openSender = () => navigation.navigate('RosterMember', { userId: senderId });

  return (
    <Card role="article">
      <Row
        leading={<Avatar id={senderId || latestReport.id} name={senderName} size={40} />}
        title={senderName}
        subtitle={describeConversation(latestReport)}
        trailing={formatListTime(sentAt, now)}
        onPress={senderId ? openSender : undefined}
        style={styles.sender}
      />
      <Stack gap="md">
        {listMessageVersions(reports).map((message) => (
          <ReportedMessage key={message.text} message={message} onOpenPhoto={onOpenPhoto} />
        ))}
        {reports.map((report) => (
          <DetailLine
            key={report.id}
            icon="flag"
            tone="warning"
            title={REPORT_REASON_LABELS[report.reason]}
            subtitle={joinLabels(
              report.reporterName || DELETED_ACCOUNT_NAME,
              formatRelative(report.createdAt, now),
            )}
            details={report.details}
          />
        ))}
        {latestReport.status === 'resolved' && (
          <DetailLine
            icon="checkmark-circle"
            tone="accent"
            title={describeResolution(latestReport)}
            subtitle={formatRelative(latestReport.resolvedAt, now)}
          />
        )}
      </Stack>
      {/* Keyed, because the list recycles this card for other reports. */}
      <ReportActions key={latestReport.id} report={latestReport} />
    </Card>
  );
}

/** A message that was edited between two reports has a different copy in each. */
function listMessageVersions(reports) {
  const messagesByText = new Map(reports.map(({ message }) => [message.text, message]));
  return [...messagesByText.values()];
}

function DetailLine({ icon, tone, title, subtitle, details }) {
  return (
    <Inline gap={10} align="flex-start">
      <BulletIcon name={icon} size={18} tone={tone} />
      <Stack gap={1} fill>
        <Text weight="medium">{title}</Text>
        {details ? <Text selectable>{details}</Text> : null}
        <Text variant="secondary" align="left">
          {subtitle}
        </Text>
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({
  // Offsets the row's own vertical padding.
  sender: { marginTop: -9 },
});
