import type {DateTimeInputProps} from './dateTimeFormats';
import {DateTimeInput} from './DateTimeInput';
import {FieldFrame, type FieldProps} from './FieldFrame';
import {useFormValue} from './useFormValue';

/** Holds a YYYY-MM-DD date or an HH:mm time. */
export function DateTimeField({
  name,
  mode,
  isClearable,
  ...frameProps
}: FieldProps & Pick<DateTimeInputProps, 'mode' | 'isClearable'>) {
  const {value, error, setValue} = useFormValue<string>(name);
  return (
    <FieldFrame error={error} {...frameProps}>
      <DateTimeInput
        mode={mode}
        label={frameProps.label}
        value={value}
        isInvalid={Boolean(error)}
        isClearable={isClearable}
        onChange={setValue}
      />
    </FieldFrame>
  );
}
