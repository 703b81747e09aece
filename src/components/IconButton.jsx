import { themedStyles, radius, space } from '../theme';
import Badge from './Badge';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({
  icon,
  label,
  badge,
  filled,
  tone,
  size = 23,
  disabled,
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <Touchable
      label={badge ? `${label}, ${badge} unread` : label}
      disabled={disabled}
      style={[styles.button, filled && styles.filled, disabled && styles.disabled, style]}
      {...props}
    >
      <Icon name={icon} size={size} tone={filled ? 'onAccent' : tone} />
      <Badge count={badge} size="small" style={styles.badge} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    width: space.target,
    height: space.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  filled: { width: 48, height: 48, backgroundColor: colors.accent },
  disabled: { opacity: 0.45 },
  badge: { position: 'absolute', top: 2, right: 1 },
}));
