import { Switch } from 'react-native';
import { useTheme } from '../theme';
import MenuRow from './MenuRow';

export default function SwitchRow({ icon, title, hint, value, onChange, disabled }) {
  const { colors } = useTheme();
  return (
    <MenuRow
      icon={icon}
      title={title}
      hint={hint}
      trailing={
        <Switch
          aria-label={title}
          value={Boolean(value)}
          onValueChange={onChange}
          disabled={disabled}
          hitSlop={12}
          trackColor={{ false: colors.track, true: colors.accent }}
          ios_backgroundColor={colors.track}
          thumbColor={colors.white}
          activeThumbColor={colors.white}
        />
      }
    />
  );
}
