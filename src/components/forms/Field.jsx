import { View } from 'react-native';
import { themedStyles } from '../../theme';
import { useAnnouncement } from '../announce';
import Text from '../Text';

/** What every field shares: its label above, and its error or hint beneath. */
export default function Field({ label, error, hint, note, isActive, style, children }) {
  const styles = useStyles();
  useAnnouncement(error);
  const restingTone = isActive ? 'accent' : 'secondary';
  return (
    <View style={style}>
      {label ? (
        <Text variant="label" tone={error ? 'danger' : restingTone} aria-hidden>
          {label}
        </Text>
      ) : null}
      {children}
      {error || hint || note ? (
        <View style={styles.beneath}>
          <View style={styles.message}>
            {error ? (
              <Text variant="secondary" tone="danger" role="alert">
                {error}
              </Text>
            ) : null}
            {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
          </View>
          {note}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(() => ({
  beneath: { flexDirection: 'row', gap: 12, marginTop: 6 },
  message: { flex: 1 },
}));
