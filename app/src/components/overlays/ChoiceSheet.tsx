import radioboxBlank from '@iconify-icons/mdi/radiobox-blank';
import radioboxMarked from '@iconify-icons/mdi/radiobox-marked';
import {useState, type ReactNode} from 'react';
import {Keyboard, View} from 'react-native';
import type {ChoiceProps} from '../choices';
import {Icon} from '../Icon';
import {ListRow} from '../ListRow';
import {Sheet} from './Sheet';

interface ChoiceSheetProps<Value> extends ChoiceProps<Value> {
  renderTrigger(openSheet: () => void, selectedLabel: string | undefined): ReactNode;
}

/** A trigger that opens a sheet in which one value is picked. */
export function ChoiceSheet<Value>({
  label,
  choices,
  value,
  onChange,
  renderTrigger,
}: ChoiceSheetProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selected = choices.find(choice => choice.value === value);

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      {renderTrigger(openSheet, selected?.label)}
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={label}>
            {choices.map(choice => (
              <ListRow
                key={String(choice.value)}
                role="radio"
                aria-checked={choice === selected}
                title={choice.label}
                trailing={
                  choice === selected ? (
                    <Icon source={radioboxMarked} color="primary" />
                  ) : (
                    <Icon source={radioboxBlank} color="outline" />
                  )
                }
                onPress={() => {
                  setIsOpen(false);
                  onChange(choice.value);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
