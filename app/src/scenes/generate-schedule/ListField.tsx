import close from '@iconify-icons/mdi/close';
import plus from '@iconify-icons/mdi/plus';
import type {PropsWithChildren, ReactNode} from 'react';
import {Button} from '../../components/Button';
import {Column, Row} from '../../components/Flex';
import {FieldFrame, type FieldProps} from '../../components/forms/FieldFrame';
import {useFormValue} from '../../components/forms/useFormValue';
import {IconButton} from '../../components/IconButton';

interface ItemInputProps {
  label: string;
  value: string;
  isInvalid: boolean;
  onChange(value: string): void;
}

interface ListFieldProps extends FieldProps, PropsWithChildren {
  /** The singular of `label`. */
  itemLabel: string;
  /** The value of an added row. */
  newItem?: string;
  renderInput(props: ItemInputProps): ReactNode;
}

/** Edits a list of strings, with one input for each. */
export function ListField({
  name,
  itemLabel,
  newItem = '',
  renderInput,
  children,
  ...frameProps
}: ListFieldProps) {
  const {value: items, error, setValue} = useFormValue<string[]>(name);
  // Formik holds one message for the list, or an array with a message for each invalid item.
  const itemErrors: (string | undefined)[] = Array.isArray(error) ? error : [];
  const itemNoun = itemLabel.toLowerCase();
  return (
    <FieldFrame error={itemErrors.find(Boolean) ?? error} {...frameProps}>
      {items.map((value, index) => (
        <Row key={index} gap={4}>
          <Column grow>
            {renderInput({
              label: `${itemLabel} ${index + 1}`,
              value,
              isInvalid: Boolean(itemErrors[index]),
              onChange: newValue =>
                setValue(items.map((item, itemIndex) => (itemIndex === index ? newValue : item))),
            })}
          </Column>
          <IconButton
            icon={close}
            label={`Remove ${itemNoun} ${index + 1}`}
            variant="plain"
            onPress={() => setValue(items.filter((_item, itemIndex) => itemIndex !== index))}
          />
        </Row>
      ))}
      {children}
      <Row>
        <Button
          label={`Add a ${itemNoun}`}
          icon={plus}
          variant="link"
          size="small"
          onPress={() => setValue([...items, newItem])}
        />
      </Row>
    </FieldFrame>
  );
}
