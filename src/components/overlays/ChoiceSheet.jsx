import { View } from 'react-native';
import Icon from '../Icon';
import MenuRow from '../MenuRow';
import Sheet from '../Sheet';
import Text from '../Text';

export default function ChoiceSheet({
  title,
  message,
  options,
  value,
  visible,
  onAnswer,
  onClosed,
}) {
  return (
    <Sheet
      isDialog
      visible={visible}
      title={title}
      onClose={() => onAnswer(null)}
      onClosed={onClosed}
    >
      {message ? <Text tone="secondary">{message}</Text> : null}
      <View>
        {options.filter(Boolean).map((option, index) => (
          <MenuRow
            key={index}
            icon={option.icon}
            title={option.label}
            hint={option.hint}
            danger={option.danger}
            accessibilityHint={option.value === value ? 'Current choice' : undefined}
            trailing={option.value === value && <Icon name="checkmark" tone="accent" />}
            onPress={() => onAnswer(option.value)}
          />
        ))}
      </View>
    </Sheet>
  );
}
