import {FieldFrame, type FieldProps} from './FieldFrame';
import {NumberInput} from './NumberInput';
import {useFormValue} from './useFormValue';

export function NumberField({name, ...frameProps}: FieldProps) {
  const {value, error, setValue} = useFormValue<number | null>(name);
  return (
    <FieldFrame error={error} {...frameProps}>
      <NumberInput
        aria-label={frameProps.label}
        value={value}
        isInvalid={Boolean(error)}
        onChange={setValue}
      />
    </FieldFrame>
  );
}
