import { StyleSheet } from 'react-native';
import { Button, Inline } from '../../../components';
import { space } from '../../../theme';
import { useReportActions } from '../hooks/useReportActions';

/** A resolved report keeps the actions that were not taken, so a dismissal can be corrected. */
export default function ReportActions({ report }) {
  const { pendingAction, removeMessage, muteSender, dismissReport } = useReportActions(report);
  const canRemove = !report.isMessageRemoved;
  const canMute =
    report.conversationKind === 'eventRoom' &&
    Boolean(report.message.senderId) &&
    !report.isSenderMuted;
  if (!canRemove && !canMute) return null;

  const getButtonProps = (action) => ({
    size: 'small',
    busy: pendingAction === action,
    disabled: pendingAction !== null && pendingAction !== action,
  });

  return (
    <Inline wrap style={styles.actions}>
      {canRemove && (
        <Button
          {...getButtonProps('remove')}
          kind="danger"
          icon="trash-outline"
          title="Remove"
          onPress={removeMessage}
        />
      )}
      {canMute && (
        <Button
          {...getButtonProps('mute')}
          kind="neutral"
          icon="mic-off-outline"
          title="Mute"
          onPress={muteSender}
        />
      )}
      {report.status === 'open' && (
        <Button
          {...getButtonProps('dismiss')}
          kind="neutral"
          icon="close"
          title="Dismiss"
          onPress={dismissReport}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: space.xs, marginBottom: -space.xs },
});
