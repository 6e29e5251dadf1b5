import {FieldFrame, type FieldProps} from './FieldFrame';
import {Input, type InputProps} from './Input';
import {useFormValue} from './useFormValue';

export function TextField({name, label, hint, grow, ...inputProps}: FieldProps & InputProps) {
  const {value, error, setValue} = useFormValue<string>(name);
  return (
    <FieldFrame label={label} hint={hint} error={error} grow={grow}>
      <Input
        aria-label={label}
        value={value}
        isInvalid={Boolean(error)}
        onChangeText={setValue}
        {...inputProps}
      />
    </FieldFrame>
  );
}
