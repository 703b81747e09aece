import { RadioMark, Row, SelectionMark } from '../../../components';
import { useDevice } from '../../../data';

/** A Row with a check mark or a radio dot. `role` is 'checkbox' or 'radio'. */
export default function SelectableRow({ isSelected, onPress, ...props }) {
  const { haptics } = useDevice();
  const Mark = props.role === 'radio' ? RadioMark : SelectionMark;

  function handlePress() {
    haptics.select();
    onPress();
  }

  return (
    <Row
      aria-checked={isSelected}
      trailing={<Mark isSelected={isSelected} />}
      onPress={handlePress}
      {...props}
    />
  );
}
