import {FieldFrame, type FieldProps} from './FieldFrame';
import {NumberInput} from './NumberInput';
import {useFormValue} from './useFormValue';

export function NumberField({name, autoFocus, ...frameProps}: FieldProps & {autoFocus?: boolean}) {
  const {value, error, setValue} = useFormValue<number | null>(name);
  return (
    <FieldFrame error={error} {...frameProps}>
      <NumberInput
        aria-label={frameProps.label}
        value={value}
        autoFocus={autoFocus}
        isInvalid={Boolean(error)}
        onChange={setValue}
      />
    </FieldFrame>
  );
}
