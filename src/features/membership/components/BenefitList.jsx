import { StyleSheet } from 'react-native';
import { BulletIcon, Inline, Stack, Text } from '../../../components';

export default function BenefitList({ benefits }) {
  return (
    <Stack>
      {benefits.map((benefit, index) => (
        <Inline key={index} gap="md" align="flex-start">
          <BulletIcon name="checkmark-circle" size={20} tone="accent" />
          <Text style={styles.benefit}>{benefit}</Text>
        </Inline>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  benefit: { flex: 1 },
});
