import type {LeagueEntry} from '@pinnie/contract/teams';
import {Chip} from '../../components/Chip';
import {Column} from '../../components/Flex';
import {ChoiceSheet} from '../../components/overlays/ChoiceSheet';
import {joinCaption} from '../../utils/text';

interface LeaguePickerProps {
  entries: LeagueEntry[];
  value: string;
  onChange(leagueId: string): void;
}

export function LeaguePicker({entries, ...props}: LeaguePickerProps) {
  return (
    <Column align="flex-start">
      <ChoiceSheet
        {...props}
        label="Show the team in"
        choices={entries.map(({leagueId, leagueName, season}) => ({
          value: leagueId,
          label: joinCaption(leagueName, season),
        }))}
        renderTrigger={openSheet => (
          <Chip kind="menu" label="Switch league" isSelected={false} onPress={openSheet} />
        )}
      />
    </Column>
  );
}
