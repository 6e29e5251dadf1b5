import chevronDown from '@iconify-icons/mdi/chevron-down';
import type {Division} from '@pinnie/contract/leagues';
import type {RegisteredEntry} from '@pinnie/contract/teams';
import {useSave} from '../../components/forms/useSave';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {ChoiceSheet} from '../../components/overlays/ChoiceSheet';
import {useAssignDivisionMutation} from '../../repositories/registrations';

export function DivisionPicker({
  entry,
  divisions,
}: {
  entry: RegisteredEntry;
  divisions: Division[];
}) {
  const [assignDivision] = useAssignDivisionMutation();
  const [saveDivision] = useSave((divisionId: string | null) =>
    assignDivision({registrationId: entry.registrationId, divisionId}).unwrap(),
  );
  const label = `Division for ${entry.teamName}`;
  return (
    <ChoiceSheet
      label={label}
      choices={[
        {value: null, label: 'None'},
        ...divisions.map(({id, name}) => ({value: id, label: name})),
      ]}
      value={entry.divisionId}
      onChange={saveDivision}
      renderTrigger={(openSheet, selectedLabel) => (
        <ListRow
          writes
          aria-label={`${label}: ${selectedLabel}`}
          title={`Division: ${selectedLabel}`}
          titleColor="primary"
          trailing={<Icon source={chevronDown} color="primary" />}
          onPress={openSheet}
        />
      )}
    />
  );
}
