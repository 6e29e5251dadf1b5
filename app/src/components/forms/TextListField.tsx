import close from '@iconify-icons/mdi/close';
import plus from '@iconify-icons/mdi/plus';
import {useState} from 'react';
import {capitalizeFirst} from '../../utils/text';
import {Button} from '../Button';
import {Column, Row} from '../Flex';
import {IconButton} from '../IconButton';
import type {DateTimeInputProps} from './dateTimeFormats';
import {DateTimeInput} from './DateTimeInput';
import {FieldError, FieldFrame, type FieldProps} from './FieldFrame';
import {Input, type InputProps} from './Input';
import {useFormValue} from './useFormValue';

interface ItemInputProps extends Pick<InputProps, 'autoCapitalize'> {
  /** Edits each item with a date or time picker instead of the keyboard. */
  pickerMode?: DateTimeInputProps['mode'];
}

interface TextListItemProps extends ItemInputProps {
  name: string;
  label: string;
  showsError: boolean;
  autoFocus: boolean;
  onRemove(): void;
}

function TextListItem({
  name,
  label,
  showsError,
  pickerMode,
  onRemove,
  ...inputProps
}: TextListItemProps) {
  const field = useFormValue<string>(name);
  const error = showsError ? field.error : undefined;
  const controlProps = {value: field.value, isInvalid: Boolean(error)};
  return (
    <Column gap={4}>
      <Row gap={4}>
        <Column grow>
          {pickerMode ? (
            <DateTimeInput
              mode={pickerMode}
              label={capitalizeFirst(label)}
              onChange={field.setValue}
              {...controlProps}
            />
          ) : (
            <Input
              aria-label={capitalizeFirst(label)}
              onChangeText={field.setValue}
              {...controlProps}
              {...inputProps}
            />
          )}
        </Column>
        <IconButton icon={close} label={`Remove ${label}`} variant="plain" onPress={onRemove} />
      </Row>
      <FieldError error={error} />
    </Column>
  );
}

interface TextListFieldProps<Item> extends FieldProps, ItemInputProps {
  /** Names one item in labels: "division". */
  itemNoun: string;
  blankItem: Item;
  /** The property that holds an item's text, when items are objects. */
  textKey?: keyof Item & string;
  maxCount: number;
}

/** Edits a short list of names, dates or times, with one input for each. */
export function TextListField<Item>({
  name,
  itemNoun,
  blankItem,
  textKey,
  maxCount,
  autoCapitalize,
  pickerMode,
  ...frameProps
}: TextListFieldProps<Item>) {
  const {value: items, error, setValue} = useFormValue<Item[]>(name);
  const [hasAddedItem, setHasAddedItem] = useState(false);
  // Formik stores either the list's message or an array of its items' errors at this path.
  const listError = typeof error === 'string' ? error : undefined;

  function addItem() {
    setHasAddedItem(true);
    setValue([...items, blankItem]);
  }

  return (
    <FieldFrame error={listError} {...frameProps}>
      {items.map((_item, index) => (
        <TextListItem
          key={index}
          name={textKey ? `${name}.${index}.${textKey}` : `${name}.${index}`}
          label={`${itemNoun} ${index + 1}`}
          showsError={!listError}
          autoFocus={hasAddedItem}
          autoCapitalize={autoCapitalize}
          pickerMode={pickerMode}
          onRemove={() => setValue(items.filter((_other, otherIndex) => otherIndex !== index))}
        />
      ))}
      {items.length < maxCount && (
        <Row>
          <Button
            label={`Add a ${itemNoun}`}
            variant="secondary"
            size="small"
            icon={plus}
            onPress={addItem}
          />
        </Row>
      )}
    </FieldFrame>
  );
}
