import { ROSTER_FILTERS } from '@lapel/functions/shared/roster';
import { formatCount } from '@lapel/functions/shared/text';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card, Inline, Text } from '../../../components';

const STATS = [
  { filter: 'active', tone: 'accent' },
  { filter: 'pending', tone: 'warning' },
  { filter: 'expiring', tone: 'text' },
  { filter: 'grace', tone: 'text' },
];

/** Tiles that open the roster with a filter. `counts` is undefined while it loads. */
export default function RosterStats({ counts }) {
  const navigation = useNavigation();
  return (
    <Inline wrap align="stretch">
      {STATS.map(({ filter, tone }) => (
        <Card
          key={filter}
          style={styles.tile}
          onPress={() => navigation.navigate('Roster', { filter })}
        >
          <Text variant="title" tone={counts?.[filter] ? tone : 'secondary'}>
            {counts ? formatCount(counts[filter]) : '–'}
          </Text>
          <Text variant="secondary">{ROSTER_FILTERS[filter].label}</Text>
        </Card>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: '40%', flexGrow: 1 },
});
