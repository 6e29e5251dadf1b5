import {Chip} from './Chip';
import {ChoiceSheet} from './overlays/ChoiceSheet';

interface FilterChipProps {
  label: string;
  /** The label of the choice that turns the filter off. */
  allLabel: string;
  /** Duplicates are listed once. */
  values: string[];
  value: string | null;
  onChange(value: string | null): void;
}

export function FilterChip({allLabel, values, ...props}: FilterChipProps) {
  return (
    <ChoiceSheet
      {...props}
      choices={[
        {value: null, label: allLabel},
        ...[...new Set(values)].map(value => ({value, label: value})),
      ]}
      renderTrigger={openSheet => (
        <Chip
          kind="menu"
          label={props.value ?? allLabel}
          isSelected={props.value !== null}
          onPress={openSheet}
        />
      )}
    />
  );
}
