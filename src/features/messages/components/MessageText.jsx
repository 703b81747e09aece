import { StyleSheet } from 'react-native';
import { LinkedText } from '../../../components';

export default function MessageText({ text, isOnDark, onLongPress }) {
  return (
    <LinkedText
      text={text}
      tone={isOnDark ? 'onDark' : 'text'}
      linkTone={isOnDark ? 'onDark' : 'accent'}
      onLongPress={onLongPress}
      style={styles.text}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
});
