import { View } from 'react-native';
import MenuRow from '../MenuRow';
import RadioMark from '../RadioMark';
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
            trailing={value !== undefined && <RadioMark isSelected={option.value === value} />}
            onPress={() => onAnswer(option.value)}
          />
        ))}
      </View>
    </Sheet>
  );
}
