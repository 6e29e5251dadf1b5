import {ListCard} from '../Card';
import type {FieldProps} from './FieldFrame';
import {SwitchRow} from './SwitchRow';
import {useFormValue} from './useFormValue';

export function SwitchField({name, label, hint}: Omit<FieldProps, 'grow'>) {
  const {value, setValue} = useFormValue<boolean>(name);
  return (
    <ListCard>
      <SwitchRow label={label} hint={hint} value={value} onChange={setValue} />
    </ListCard>
  );
}
