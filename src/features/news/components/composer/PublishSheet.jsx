import { instantAt, zoneAbbreviation } from '@lapel/functions/shared/dates';
import { EVERYONE_AUDIENCE } from '@lapel/functions/shared/news/audience';
import { formatPeopleCount } from '@lapel/functions/shared/text';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Columns,
  DateField,
  Field,
  Notice,
  Segments,
  Sheet,
  SwitchRow,
  TimeField,
} from '../../../../components';
import { useToday } from '../../../../data';
import { useActiveOrg } from '../../../organizations';
import { usePublishing } from '../../hooks/usePublishing';
import AudienceRow from './AudienceRow';

const TIMING_OPTIONS = [
  { value: 'now', label: 'Now' },
  { value: 'schedule', label: 'Schedule' },
];

function ScheduleFields({ org, schedule, error, onChange }) {
  const { timezone } = org;
  const today = useToday(timezone);
  const zoneName = zoneAbbreviation(timezone, instantAt({ ...schedule, timezone }));
  return (
    <Field error={error} hint={`In the organization's time zone (${zoneName}).`}>
      <Columns gap="lg">
        <DateField
          label="Date"
          value={schedule.date}
          min={today}
          timezone={timezone}
          onChange={(date) => onChange({ date })}
        />
        <TimeField label="Time" value={schedule.time} onChange={(time) => onChange({ time })} />
      </Columns>
    </Field>
  );
}

function formatSubmitTitle({ isUploading, isScheduling, audienceCount }, isPublished) {
  if (isUploading) return 'Waiting for pictures to upload…';
  if (isPublished) return 'Save changes';
  if (!audienceCount.data) return isScheduling ? 'Schedule' : 'Publish';
  const people = formatPeopleCount(audienceCount.data.count);
  return isScheduling ? `Schedule for ${people}` : `Publish to ${people}`;
}

export default function PublishSheet({ visible, postId, post, postEdit, onClose }) {
  const { orgId, org } = useActiveOrg();
  const { content, status, updateContent } = postEdit;
  const publishing = usePublishing({ postId, post, postEdit, isOpen: visible, onClose });
  const { error } = publishing;
  const isPublished = status === 'published';
  const hasScheduleFields = !isPublished && publishing.isScheduling;
  const isScheduleError = error?.details?.field === 'schedule';

  const footer = (
    <>
      {error && !isScheduleError && <Notice tone="danger" message={error.message} />}
      <Button
        title={formatSubmitTitle(publishing, isPublished)}
        busy={publishing.isSubmitting || publishing.isUploading}
        onPress={publishing.submitPost}
      />
    </>
  );

  return (
    <Sheet
      visible={visible}
      title={isPublished ? 'Update this post' : 'Ready to publish?'}
      footer={footer}
      onClose={onClose}
      onClosed={publishing.clearError}
    >
      {isPublished && <Notice message="It will be marked as edited. Nobody is notified again." />}
      <View>
        {!isPublished && (
          <AudienceRow
            orgId={orgId}
            audience={content.audience}
            count={publishing.audienceCount}
            onChange={(audience) => updateContent({ audience })}
          />
        )}
        {content.audience === EVERYONE_AUDIENCE && (
          <SwitchRow
            icon="globe-outline"
            title="Public on the web"
            hint="Anyone with the link can read it"
            value={content.isPublic}
            onChange={(isPublic) => updateContent({ isPublic })}
          />
        )}
        {!isPublished && content.type === 'newsletter' && (
          <SwitchRow
            icon="mail-outline"
            title="Also send by email"
            hint="Except to those who unsubscribed"
            value={content.sendEmail}
            onChange={(sendEmail) => updateContent({ sendEmail })}
          />
        )}
        {!isPublished && content.sendEmail && (
          <Button
            kind="tinted"
            size="small"
            icon="paper-plane-outline"
            title="Send me a test"
            busy={publishing.isSendingTest}
            disabled={publishing.isUploading}
            onPress={publishing.sendTestMail}
            style={styles.testButton}
          />
        )}
      </View>
      {!isPublished && (
        <Segments
          label="When"
          options={TIMING_OPTIONS}
          value={publishing.isScheduling ? 'schedule' : 'now'}
          onChange={(timing) => publishing.setScheduling(timing === 'schedule')}
        />
      )}
      {hasScheduleFields && (
        <ScheduleFields
          org={org}
          schedule={publishing.schedule}
          error={isScheduleError && error.message}
          onChange={publishing.updateSchedule}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Aligns with the text of the row above, past its icon.
  testButton: { alignSelf: 'flex-start', marginLeft: 52 },
});
