import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { space } from '../../../theme';
import ScaledCardFace from './ScaledCardFace';

const MAX_WIDTH = 440;
const HEIGHT_FRACTION = 0.27;
const HEIGHT_FRACTION_WITH_KEYBOARD = 0.13;

/** A card that leaves room for what follows it: it shrinks on short screens and while typing. */
export default function FittedCardFace({ card }) {
  const { width, height } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const heightFraction = isKeyboardVisible ? HEIGHT_FRACTION_WITH_KEYBOARD : HEIGHT_FRACTION;
  return (
    <ScaledCardFace
      card={card}
      maxWidth={Math.min(width - 2 * space.gutter, MAX_WIDTH)}
      maxHeight={height * heightFraction}
    />
  );
}
