import { Card, Icon, Inline, Pill, RadioMark, Stack, Text } from '../../../components';
import { space, themedStyles, useTheme } from '../../../theme';
import { formatTierPrice } from '../../organizations';
import { parseBenefits } from '../services/labels';

export default function TierOption({ tier, currency, isCurrent, isSelected, disabled, onSelect }) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const benefits = parseBenefits(tier.benefits);
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      disabled={disabled || Boolean(tier.earlyMessage)}
      onPress={() => onSelect(tier.id)}
      style={isSelected && styles.selected}
    >
      <Inline gap="md" align="flex-start">
        {tier.earlyMessage ? <Icon name="time-outline" /> : <RadioMark isSelected={isSelected} />}
        <Stack fill gap="xs">
          <Inline wrap justify="space-between">
            <Inline wrap style={styles.shrink}>
              <Text variant="rowTitle" style={styles.shrink}>
                {tier.name}
              </Text>
              {isCurrent && <Pill label="Current" />}
            </Inline>
            <Text weight="semiBold" tone={isSelected ? 'accent' : 'text'}>
              {formatTierPrice(tier, currency)}
            </Text>
          </Inline>
          <Stack gap={isLargeText ? 'sm' : 0}>
            {benefits.map((benefit, index) => (
              <Text key={index} variant="secondary">
                {benefit}
              </Text>
            ))}
          </Stack>
          {tier.earlyMessage && (
            <Text variant="secondary" tone="warning" style={styles.earlyMessage}>
              {tier.earlyMessage}
            </Text>
          )}
        </Stack>
      </Inline>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  selected: { borderColor: colors.accent },
  shrink: { flexShrink: 1 },
  earlyMessage: { marginTop: space.xs },
}));
