import {useLayoutEffect, useRef} from 'react';
import type {TextInput} from 'react-native';
import type {InputProps} from '../../components/forms/Input';

// Safari reports the Enter that confirms an IME composition only through this key code.
const IME_KEY_CODE = 229;

/** Fits the textarea to `text`, and submits on Enter. Shift+Enter inserts a line break. */
export function useComposerInputProps(text: string, onSubmit: () => void): InputProps {
  const ref = useRef<TextInput & HTMLTextAreaElement>(null);

  useLayoutEffect(() => {
    const textarea = ref.current;
    if (textarea) {
      textarea.style.height = 'auto';
      // An empty textarea's `scrollHeight` would include a wrapped placeholder.
      textarea.style.height = text ? `${textarea.scrollHeight}px` : 'auto';
    }
  }, [text]);

  return {
    ref,
    numberOfLines: 1,
    onKeyPress(event) {
      const {key, keyCode, shiftKey} = event.nativeEvent as KeyboardEvent;
      if (key === 'Enter' && !shiftKey && keyCode !== IME_KEY_CODE) {
        event.preventDefault();
        onSubmit();
      }
    },
  };
}
