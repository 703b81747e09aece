import { Platform, Pressable, StyleSheet } from 'react-native';

// iOS has no trait for the tab role, so VoiceOver would not present a tab as a control.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export default function Touchable({ role = 'button', label, style, ...props }) {
  return (
    <Pressable
      role={role === 'tab' ? TAB_ROLE : role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
