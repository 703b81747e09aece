import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkedText, Text, Touchable } from '../../../components';
import { space } from '../../../theme';

const COLLAPSED_LINE_COUNT = 8;
const LONG_TEXT_LENGTH = 600;
const LONG_TEXT_LINE_COUNT = 12;

/** A long `text` starts collapsed, so that the tickets beneath it stay within reach. */
export default function EventDescription({ text }) {
  const [isExpanded, setExpanded] = useState(false);
  const isLong = text.length > LONG_TEXT_LENGTH || text.split('\n').length > LONG_TEXT_LINE_COUNT;
  const isCollapsed = isLong && !isExpanded;

  return (
    <View>
      {/* Android ignores `numberOfLines` on selectable text. */}
      <LinkedText
        text={text}
        selectable={!isCollapsed}
        numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
      />
      {isCollapsed && (
        <Touchable onPress={() => setExpanded(true)} style={styles.expand}>
          <Text tone="accent" weight="medium">
            Read more
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  expand: { minHeight: space.target, justifyContent: 'center', alignSelf: 'flex-start' },
});
