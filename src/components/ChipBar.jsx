import { space } from '../theme';
import Carousel from './Carousel';
import Chip from './Chip';
import { useSelect } from './useSelect';

export default function ChipBar({ options, value, onChange, label }) {
  const select = useSelect(onChange);
  return (
    <Carousel role="radiogroup" aria-label={label} gap={space.sm}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => select(option.value)}
        />
      ))}
    </Carousel>
  );
}
