import { StyleSheet } from 'react-native';
import { BulletIcon, Card, Inline, Section, Stack, Text } from '../../../components';

/** A titled card with one line for each string of `facts`. */
export default function FactList({ title, facts, icon, tone }) {
  return (
    <Section title={title}>
      <Card>
        <Stack gap="md">
          {facts.map((fact) => (
            <Inline key={fact} gap="md" align="flex-start">
              <BulletIcon name={icon} size={19} tone={tone} />
              <Text style={styles.fact}>{fact}</Text>
            </Inline>
          ))}
        </Stack>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  fact: { flex: 1 },
});
