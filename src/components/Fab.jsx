import { createContext } from 'react';
import { radius, space, themedStyles } from '../theme';
import Icon from './Icon';
import Touchable from './Touchable';

const SIZE = 60;
const MARGIN = 20;

export const FAB_CLEARANCE = SIZE + 2 * MARGIN;

/** The room that a list leaves at its end, so that its last row can scroll clear of the button. */
export const EndClearanceContext = createContext(space.xl);

export default function Fab({ icon, label, hidden, onPress }) {
  const styles = useStyles();
  if (hidden) return null;
  return (
    <Touchable label={label} onPress={onPress} style={styles.fab}>
      <Icon name={icon} size={25} tone="onAccent" />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  fab: {
    position: 'absolute',
    right: MARGIN,
    bottom: MARGIN,
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.dialog,
    backgroundColor: colors.accent,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}));
