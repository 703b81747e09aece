import { isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useTheme } from '../theme';
import { useFullBleed } from './Gutter';
import Text from './Text';
import Touchable from './Touchable';

/** `action` is `{ title, label, onPress }`, or any element to show opposite the title. */
export default function Section({ title, action, style, children }) {
  const fullBleed = useFullBleed();
  const { isLargeText } = useTheme();
  return (
    <View style={[styles.section, style]}>
      <View style={[styles.heading, isLargeText && styles.wrappingHeading, fullBleed]}>
        <Text
          role="heading"
          aria-level={2}
          variant="section"
          style={isLargeText ? styles.wrappingTitle : styles.title}
        >
          {title}
        </Text>
        {isValidElement(action) ? action : action && <SectionLink {...action} />}
      </View>
      {children}
    </View>
  );
}

function SectionLink({ title, label, onPress }) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.link}>
      <Text weight="medium" tone="accent" style={styles.linkTitle}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The heading is as tall as a thumb for its link's sake, which is more air than it needs above.
  section: { marginTop: -space.sm },
  heading: { minHeight: space.target, flexDirection: 'row', alignItems: 'center', gap: space.md },
  wrappingHeading: { flexWrap: 'wrap', rowGap: 0, paddingVertical: space.sm },
  title: { flex: 1 },
  wrappingTitle: { flexGrow: 1, maxWidth: '100%' },
  link: {
    minHeight: space.target,
    minWidth: space.target,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  linkTitle: { fontSize: 14 },
});
