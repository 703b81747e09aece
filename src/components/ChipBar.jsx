import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { space } from '../theme';
import Carousel from './Carousel';
import Chip from './Chip';
import { useSelect } from './useSelect';

/** Scrolls the selected chip toward the center, as a link can select one that is off screen. */
export default function ChipBar({ options, value, onChange, label }) {
  const select = useSelect(onChange);
  const carouselRef = useRef(null);
  const windowWidth = useWindowDimensions().width;
  const isMotionReduced = useReducedMotion();
  const [centerByValue, setCenterByValue] = useState(() => new Map());
  const selectedCenter = centerByValue.get(value) ?? 0;
  const scrollOffset = Math.max(0, selectedCenter - windowWidth / 2);

  useEffect(() => {
    carouselRef.current?.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
  }, [scrollOffset, isMotionReduced]);

  function recordCenter(option, { x, width }) {
    setCenterByValue((previous) => new Map(previous).set(option.value, x + width / 2));
  }

  return (
    <Carousel ref={carouselRef} role="radiogroup" aria-label={label} gap={space.sm}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => select(option.value)}
          onLayout={({ nativeEvent }) => recordCenter(option, nativeEvent.layout)}
        />
      ))}
    </Carousel>
  );
}
