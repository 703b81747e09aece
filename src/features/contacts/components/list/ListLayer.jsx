import { StyleSheet, View } from 'react-native';
import { themedStyles } from '../../../../theme';

/** Fills its parent. While hidden it keeps its layout and native views, unlike `display: 'none'`. */
export default function ListLayer({ isHidden, children }) {
  const styles = useStyles();
  return (
    <View
      testID="list-layer"
      // Otherwise each change of opacity would move the native children to another parent.
      collapsable={false}
      aria-hidden={isHidden}
      style={[styles.layer, isHidden && styles.hidden]}
    >
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  layer: { ...StyleSheet.absoluteFill, backgroundColor: colors.page },
  hidden: { opacity: 0, pointerEvents: 'none' },
}));
