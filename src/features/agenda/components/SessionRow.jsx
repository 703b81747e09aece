import { formatSpeakerNames } from '@lapel/functions/shared/events/agendaView';
import { isInProgress } from '@lapel/functions/shared/events/status';
import { formatDate, formatTime } from '@lapel/functions/shared/format';
import { joinLabels } from '@lapel/functions/shared/text';
import { View } from 'react-native';
import { Button, GroupLabel, Pill, Text, Touchable, useFullBleed } from '../../../components';
import { radius, space, themedStyles, useTheme } from '../../../theme';
import StarButton from './StarButton';

const TIME_COLUMN_WIDTH = 62;

export default function SessionRow({ item, event, now, stars, agendaNavigation }) {
  const { session, date, overlap } = item;
  const { timezone } = event;
  const styles = useStyles();
  const fullBleed = useFullBleed();
  const { fontScale, isLargeText } = useTheme();
  const isCurrent = event.status === 'published' && isInProgress(session, now);
  const startTime = formatTime(session.startAt, { timezone });
  const endTime = formatTime(session.endAt, { timezone });
  const details = joinLabels(session.room, formatSpeakerNames(session.speakers));

  return (
    <View>
      {date && <GroupLabel>{formatDate(date, { style: 'full' })}</GroupLabel>}
      <View style={[styles.session, !isLargeText && styles.row, fullBleed]}>
        <View
          style={
            isLargeText
              ? styles.timeLine
              : [styles.timeColumn, { width: TIME_COLUMN_WIDTH * fontScale }]
          }
        >
          <Text variant="secondary" weight="semiBold" tone={isCurrent ? 'accent' : 'text'}>
            {startTime}
          </Text>
          <Text variant="caption">{isLargeText ? `– ${endTime}` : endTime}</Text>
          {isCurrent && <Pill label="Now" />}
        </View>
        <View style={[styles.card, !isLargeText && styles.fill, isCurrent && styles.currentCard]}>
          <View style={styles.fill}>
            <Touchable
              onPress={() => agendaNavigation.openSession(session.id)}
              style={styles.summary}
            >
              <Text variant="rowTitle">{session.title}</Text>
              {details ? <Text variant="secondary">{details}</Text> : null}
              {overlap && (
                <Text variant="secondary" tone="warning">{`Overlaps "${overlap.title}"`}</Text>
              )}
            </Touchable>
            {session.presentationUrl ? (
              <Button
                kind="tinted"
                size="small"
                icon="easel-outline"
                title="Presentation"
                label={`Presentation for ${session.title}`}
                onPress={() => agendaNavigation.openPresentation(session)}
                style={styles.presentation}
              />
            ) : null}
          </View>
          <StarButton session={session} stars={stars} />
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  session: { gap: space.sm, paddingVertical: space.xs },
  row: { flexDirection: 'row' },
  timeColumn: { gap: 2, paddingTop: space.md },
  timeLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  card: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  currentCard: { borderColor: colors.accent },
  fill: { flex: 1 },
  summary: {
    flexGrow: 1,
    minHeight: space.target,
    gap: 2,
    paddingLeft: space.md,
    paddingVertical: 10,
  },
  presentation: { alignSelf: 'flex-start', marginLeft: space.md, marginTop: -6, marginBottom: 6 },
}));
