import { ActivityIndicator } from 'react-native';
import { useTheme } from '../theme';

export default function Spinner({ tone = 'accent', label = 'Loading', ...props }) {
  const { colors } = useTheme();
  return <ActivityIndicator accessibilityLabel={label} color={colors[tone]} {...props} />;
}
