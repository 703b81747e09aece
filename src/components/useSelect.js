import { useDevice } from '../data';

/** Wraps a choice's handler with the light tap that a selection gives. */
export function useSelect(onChange) {
  const { haptics } = useDevice();
  return (value) => {
    haptics.select();
    onChange(value);
  };
}
