import { StyleSheet, View } from 'react-native';
import { IconTile, ProgressBar, Stack, Text } from '../../../components';
import { space } from '../../../theme';

/** Fills a screen while a long task runs. `value` is from 0 to 1. */
export default function TaskProgress({ title, hint, value }) {
  return (
    <Stack fill gap="xl" align="center" justify="center" style={styles.page}>
      <IconTile icon="hourglass-outline" size={96} />
      <Stack gap="xs">
        <Text variant="headline" weight="bold" align="center">
          {title}
        </Text>
        {hint ? (
          <Text tone="secondary" align="center">
            {hint}
          </Text>
        ) : null}
      </Stack>
      <View style={styles.bar}>
        <ProgressBar value={value} label={title} />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  page: { padding: space.xxl },
  bar: { width: 220 },
});
