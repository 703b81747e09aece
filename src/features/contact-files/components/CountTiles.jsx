import { formatCount } from '@lapel/functions/shared/text';
import { View } from 'react-native';
import { Text } from '../../../components';
import { radius, space, themedStyles } from '../../../theme';

/** A row of `{ label, count }` `tiles`. */
export default function CountTiles({ tiles }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {tiles.map(({ label, count }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${count}`}
          style={styles.tile}
        >
          <Text variant="title" tone={count > 0 ? 'text' : 'secondary'}>
            {formatCount(count)}
          </Text>
          <Text variant="secondary" align="center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', gap: space.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
}));
