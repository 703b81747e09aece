import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  Icon,
  IconButton,
  Inline,
  Stack,
  Text,
  useAnnouncement,
} from '../../../components';
import { radius, space, useTheme } from '../../../theme';

const TONES = {
  success: { background: 'admitted', foreground: 'onDark', icon: 'checkmark-circle' },
  warning: { background: 'gold', foreground: 'ink', icon: 'time' },
  danger: { background: 'refused', foreground: 'onDark', icon: 'close-circle' },
};

export default function VerdictCard({ verdict: { tone, title, detail, member }, onDismiss }) {
  const { colors } = useTheme();
  const { background, foreground, icon } = TONES[tone];
  useAnnouncement([title, member?.name, detail].filter(Boolean).join('. '));
  return (
    <View role="alert" style={[styles.card, { backgroundColor: colors[background] }]}>
      <Inline>
        <Icon name={icon} size={26} tone={foreground} />
        <Text variant="headline" tone={foreground} style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close" label="Dismiss" tone={foreground} onPress={onDismiss} />
      </Inline>
      <Inline gap="md">
        {member && (
          <Avatar id={member.userId} name={member.name} photoUrl={member.photoUrl} size={56} />
        )}
        <Stack fill gap={2}>
          {member && (
            <Text variant="section" tone={foreground} numberOfLines={2}>
              {member.name}
            </Text>
          )}
          <Text variant={member ? 'secondary' : 'body'} tone={foreground}>
            {detail}
          </Text>
        </Stack>
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    bottom: space.lg,
    gap: space.xs,
    paddingTop: space.xs,
    paddingRight: space.xs,
    paddingBottom: space.lg,
    paddingLeft: space.lg,
    borderRadius: radius.dialog,
  },
  title: { flex: 1 },
});
