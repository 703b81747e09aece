import Icon from './Icon';

/** Decorative: the enclosing control sets `role` and `aria-checked`. */
export default function SelectionMark({ isSelected }) {
  if (isSelected) return <Icon name="checkmark-circle" size={24} tone="accent" />;
  return <Icon name="ellipse-outline" size={24} tone="track" />;
}
