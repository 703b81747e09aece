import { useEffect, useRef } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { space } from '../../theme';

/** The keyboard shrinks a sheet, and iOS does not scroll a shrunken view to its focused input. */
export default function SheetScrollView({ children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () =>
      revealFocusedInput(scrollViewRef.current, contentRef.current),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      tabIndex={0}
    >
      <View ref={contentRef} collapsable={false}>
        {children}
      </View>
    </ScrollView>
  );
}

/** Scrolls the input to the top, beneath its label, if its end is outside the first viewport. */
function revealFocusedInput(scrollView, content) {
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !content.contains(input)) return;
  const inputRect = input.getBoundingClientRect();
  const inputTop = inputRect.top - content.getBoundingClientRect().top;
  const viewportHeight = scrollView.getNativeScrollRef().getBoundingClientRect().height;
  if (inputTop + inputRect.height > viewportHeight) {
    scrollView.scrollTo({ y: inputTop - space.xxl });
  }
}
