import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme';

export default function Logo({ size = 112 }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={26} fill={colors.brand} />
        <Path d="M22 20H34L50 82L21 46L29 39L19 33Z" fill={colors.white} />
        <Path d="M78 20H66L50 82L79 46L71 39L81 33Z" fill={colors.brandAccent} />
        <Circle cx={68.5} cy={47} r={4} fill={colors.gold} />
      </Svg>
    </View>
  );
}
