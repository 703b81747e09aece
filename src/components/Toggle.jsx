import { Switch } from 'react-native';
import { useTheme } from '../theme';

export default function Toggle({ label, value, onChange, disabled }) {
  const { colors } = useTheme();
  return (
    <Switch
      accessibilityLabel={label}
      value={Boolean(value)}
      onValueChange={onChange}
      disabled={disabled}
      hitSlop={12}
      trackColor={{ false: colors.track, true: colors.accent }}
      ios_backgroundColor={colors.track}
      thumbColor={colors.white}
      activeThumbColor={colors.white}
    />
  );
}
