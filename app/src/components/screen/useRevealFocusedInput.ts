import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {
  Keyboard,
  TextInput,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';

// Leaves room for the hint or error below the input.
const BOTTOM_MARGIN = 32;

/**
 * Returns the props of a `ScrollView` that scrolls its focused input into view once the keyboard
 * has opened. `KeyboardAvoidingView` only resizes the scroll view.
 */
export function useRevealFocusedInput() {
  const isScreenFocused = useIsFocused();
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);

  useEffect(() => {
    if (!isScreenFocused) {
      return undefined;
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = scrollRef.current;
      const input = TextInput.State.currentlyFocusedInput();
      scrollView?.getNativeScrollRef()?.measureInWindow((_x, viewportTop, _width, viewportHeight) =>
        input?.measureInWindow((_inputX, inputTop, _inputWidth, inputHeight) => {
          const overflow = inputTop + inputHeight + BOTTOM_MARGIN - viewportTop - viewportHeight;
          // An input that is taller than the viewport keeps its top edge visible.
          const distance = Math.min(overflow, inputTop - viewportTop);
          if (distance > 0) {
            scrollView.scrollTo({y: scrollOffset.current + distance});
          }
        }),
      );
    });
    return () => subscription.remove();
  }, [isScreenFocused]);

  return {
    ref: scrollRef,
    scrollEventThrottle: 16,
    onScroll({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>) {
      scrollOffset.current = nativeEvent.contentOffset.y;
    },
  };
}
