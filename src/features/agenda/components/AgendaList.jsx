import { zoneAbbreviation, zoneOffset } from '@lapel/functions/shared/dates';
import { countOf } from '@lapel/functions/shared/text';
import { StyleSheet } from 'react-native';
import { Button, ChipBar, Gutter, QueryList, Segments, Text } from '../../../components';
import { useNow } from '../../../data';
import { space } from '../../../theme';
import { useAgendaList } from '../hooks/useAgendaList';
import { useStars } from '../hooks/useStars';
import SessionRow from './SessionRow';

const SEGMENTS = [
  { value: 'all', label: 'All sessions' },
  { value: 'starred', label: 'My agenda' },
];

export default function AgendaList({ agenda, agendaNavigation }) {
  const { event, sessions } = agenda.data;
  const now = useNow();
  const stars = useStars({ orgId: event.orgId, eventId: event.id });
  const list = useAgendaList({ event, sessions, stars, now });
  const isOtherZone =
    zoneOffset(event.timezone, event.startAt) !== zoneOffset(undefined, event.startAt);

  return (
    <>
      <Gutter style={styles.filters}>
        <Segments
          label="Sessions to show"
          options={SEGMENTS}
          value={list.segment}
          onChange={list.setSegment}
        />
        {list.dayOptions.length > 0 && (
          <ChipBar
            label="Day"
            options={list.dayOptions}
            value={list.date}
            onChange={list.setDate}
          />
        )}
        {isOtherZone && (
          <Text variant="caption">{`Times are the venue's (${zoneAbbreviation(event.timezone, event.startAt)}).`}</Text>
        )}
      </Gutter>
      <QueryList
        key={`${list.segment} ${list.date}`}
        query={{ ...agenda, data: list.items }}
        row={SessionRow}
        rowProps={{ event, now, stars, agendaNavigation }}
        header={
          list.collapsedCount > 0 && (
            <Button
              kind="neutral"
              size="small"
              title={`Show ${countOf(list.collapsedCount, 'earlier session')}`}
              onPress={list.expandList}
            />
          )
        }
        empty={{
          icon: 'star-outline',
          title: list.date ? 'Nothing starred on this day.' : 'Nothing starred yet.',
          hint: 'Star the sessions that you want to go to, and they gather here.',
          action: { title: 'Browse sessions', onPress: () => list.setSegment('all') },
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { gap: space.sm, paddingVertical: space.xs },
});
