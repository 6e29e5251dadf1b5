import chevronDown from '@iconify-icons/mdi/chevron-down';
import type {Choice} from '../choices';
import {ChoiceSheet} from '../overlays/ChoiceSheet';
import {SegmentedControl} from '../SegmentedControl';
import {FieldFrame, type FieldProps} from './FieldFrame';
import {PickerButton} from './PickerButton';
import {useFormValue} from './useFormValue';

interface SelectFieldProps<Value> extends FieldProps {
  choices: readonly Choice<Value>[];
  /** `segments` suits a few short choices. */
  appearance?: 'sheet' | 'segments';
}

export function SelectField<Value>({
  name,
  choices,
  appearance = 'sheet',
  ...frameProps
}: SelectFieldProps<Value>) {
  const {value, error, setValue} = useFormValue<Value>(name);
  const choiceProps = {label: frameProps.label, choices, value, onChange: setValue};
  return (
    <FieldFrame error={error} {...frameProps}>
      {appearance === 'segments' ? (
        <SegmentedControl {...choiceProps} />
      ) : (
        <ChoiceSheet
          {...choiceProps}
          renderTrigger={(openSheet, selectedLabel) => (
            <PickerButton
              label={frameProps.label}
              valueText={selectedLabel}
              icon={chevronDown}
              isInvalid={Boolean(error)}
              onPress={openSheet}
            />
          )}
        />
      )}
    </FieldFrame>
  );
}
