import Icon from './Icon';

/** Decorative: the enclosing control sets `role` and `aria-checked`. */
export default function RadioMark({ isSelected }) {
  if (isSelected) return <Icon name="radio-button-on" tone="accent" />;
  return <Icon name="radio-button-off" />;
}
