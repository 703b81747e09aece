import { StyleSheet } from 'react-native';
import { Card, IconTile, MenuRow, Stack, Text } from '../../../components';
import { space } from '../../../theme';

/** An import screen's heading, then `children`, then `{ icon, title, hint }` `tips`. */
export default function FileIntro({ icon, tone, title, hint, tips, children }) {
  return (
    <>
      <Stack gap="sm" align="center" style={styles.heading}>
        <IconTile icon={icon} tone={tone} size={96} />
        <Text role="heading" aria-level={2} variant="title" align="center" style={styles.title}>
          {title}
        </Text>
        <Text tone="secondary" align="center">
          {hint}
        </Text>
      </Stack>
      {children}
      {tips && (
        <Card divided>
          {tips.map((tip) => (
            <MenuRow key={tip.title} {...tip} />
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingVertical: space.md },
  title: { marginTop: space.sm },
});
