import type {InputProps} from '../../components/forms/Input';

/** A native multiline input grows by itself, and its return key inserts a line break. */
export function useComposerInputProps(_text: string, _onSubmit: () => void): InputProps {
  return {submitBehavior: 'newline'};
}
