import { ScrollView, StyleSheet } from 'react-native';
import { useDevice } from '../../data';
import { space } from '../../theme';
import EmptyState from '../EmptyState';

const WORDING = {
  asking: { title: 'Allow the camera', advice: 'Nothing is recorded.' },
  denied: { title: 'Camera access is off', advice: 'Turn it on in Settings to scan.' },
  missing: {
    title: "The camera isn't available",
    advice: 'Close any app that is using it, or check Settings.',
  },
};

export default function CameraExplanation({ status, reason, children }) {
  const { links } = useDevice();
  const { title, advice } = WORDING[status];
  const isAnswered = status !== 'asking';
  const openSettings = {
    title: 'Open Settings',
    icon: 'settings-outline',
    onPress: () => links.openSettings(),
  };
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <EmptyState
        icon="camera-outline"
        title={title}
        hint={`${reason} ${advice}`}
        action={isAnswered && openSettings}
      />
      {isAnswered && children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.sm, padding: space.gutter },
});
