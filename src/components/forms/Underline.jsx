import { View } from 'react-native';
import { themedStyles } from '../../theme';
import Icon from '../Icon';

export default function Underline({ icon, isActive, error, children }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {icon ? <Icon name={icon} size={20} tone={isActive && !error ? 'accent' : 'icon'} /> : null}
      {children}
      <View style={[styles.line, isActive && styles.active, error ? styles.invalid : null]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: 44 },
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 1,
    backgroundColor: colors.track,
  },
  active: { height: 2, backgroundColor: colors.accent },
  invalid: { height: 2, backgroundColor: colors.danger },
}));
