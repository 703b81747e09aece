import { Row, SelectionMark } from '../../../components';
import { useDevice } from '../../../data';

/** A Row with a check mark. `role` is 'checkbox' or 'radio'. */
export default function SelectableRow({ isSelected, onPress, ...props }) {
  const { haptics } = useDevice();

  function handlePress() {
    haptics.select();
    onPress();
  }

  return (
    <Row
      aria-checked={isSelected}
      trailing={<SelectionMark isSelected={isSelected} />}
      onPress={handlePress}
      {...props}
    />
  );
}
