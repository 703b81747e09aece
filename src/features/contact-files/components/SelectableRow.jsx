import { Icon, Row } from '../../../components';
import { useDevice } from '../../../data';

/** A Row with a check mark. `role` is 'checkbox' or 'radio'. */
export default function SelectableRow({ isSelected, onPress, ...props }) {
  const { haptics } = useDevice();
  const icon = isSelected ? 'checkmark-circle' : 'ellipse-outline';

  function handlePress() {
    haptics.select();
    onPress();
  }

  return (
    <Row
      aria-checked={isSelected}
      trailing={<Icon name={icon} size={24} tone={isSelected ? 'accent' : 'track'} />}
      onPress={handlePress}
      {...props}
    />
  );
}
