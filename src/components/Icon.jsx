import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { useTheme } from '../theme';

/** Always decorative: the control or text beside it carries the meaning. */
function Icon({ name, size = 22, tone = 'icon', color, style }) {
  const { colors } = useTheme();
  return (
    <Ionicons aria-hidden name={name} size={size} color={color ?? colors[tone]} style={style} />
  );
}

export default memo(Icon);
