import {Input, type InputProps} from './Input';

export interface NumberInputProps extends Omit<InputProps, 'value' | 'onChange' | 'onChangeText'> {
  /** Null is a blank input, which differs from 0. */
  value: number | null;
  onChange(value: number | null): void;
}

/** An input for a whole number. An edit such as "2.5" or "-1" is ignored rather than reinterpreted. */
export function NumberInput({value, onChange, ...props}: NumberInputProps) {
  function handleChangeText(text: string) {
    const digits = text.normalize('NFKC').trim();
    if (/^\d*$/.test(digits)) {
      onChange(digits === '' ? null : Number(digits));
    }
  }

  return (
    <Input
      inputMode="numeric"
      // On iOS this adds a Done button to the number pad, which has no return key.
      enterKeyHint="done"
      maxLength={3}
      selectTextOnFocus
      value={value === null ? '' : String(value)}
      onChangeText={handleChangeText}
      {...props}
    />
  );
}
