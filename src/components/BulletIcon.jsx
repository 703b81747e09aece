import { View } from 'react-native';
import { type, useTheme } from '../theme';
import Icon from './Icon';

/** An `Icon` centered on the first line of the body text beside it, at any font scale. */
export default function BulletIcon(props) {
  const { fontScale } = useTheme();
  return (
    <View style={{ minHeight: type.body.lineHeight * fontScale, justifyContent: 'center' }}>
      <Icon {...props} />
    </View>
  );
}
