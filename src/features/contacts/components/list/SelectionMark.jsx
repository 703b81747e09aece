import { Icon } from '../../../../components';

export default function SelectionMark({ isSelected }) {
  if (isSelected) return <Icon name="checkmark-circle" tone="accent" />;
  return <Icon name="ellipse-outline" tone="track" />;
}
