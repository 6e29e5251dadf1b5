import {Icon, type IconSource} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {useInputBoxStyles} from './FieldFrame';

interface PickerButtonProps {
  label: string;
  valueText: string | undefined;
  icon: IconSource;
  isInvalid?: boolean;
  onPress(): void;
}

/** Looks like an input, and opens a picker. */
export function PickerButton({label, valueText, icon, isInvalid, onPress}: PickerButtonProps) {
  const boxStyles = useInputBoxStyles();
  return (
    <Touchable
      aria-label={`${label}: ${valueText ?? 'Choose'}`}
      onPress={onPress}
      style={[boxStyles.box, isInvalid && boxStyles.invalid]}>
      <Text color={valueText ? 'text' : 'muted'} grow>
        {valueText ?? 'Choose'}
      </Text>
      <Icon source={icon} size={20} color="muted" />
    </Touchable>
  );
}
