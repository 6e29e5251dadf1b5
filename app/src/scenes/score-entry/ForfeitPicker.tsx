import checkboxBlankOutline from '@iconify-icons/mdi/checkbox-blank-outline';
import checkboxMarked from '@iconify-icons/mdi/checkbox-marked';
import radioboxBlank from '@iconify-icons/mdi/radiobox-blank';
import radioboxMarked from '@iconify-icons/mdi/radiobox-marked';
import type {Game} from '@pinnie/contract/games';
import {xor} from 'es-toolkit/array/xor';
import {ListCard} from '../../components/Card';
import {Crest} from '../../components/Crest';
import {FieldFrame} from '../../components/forms/FieldFrame';
import {useFormValue} from '../../components/forms/useFormValue';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {listGameSides} from '../../utils/gameSides';
import {capitalizeFirst} from '../../utils/text';

const LEAGUE_PICKER = {
  role: 'checkbox',
  checkedIcon: checkboxMarked,
  uncheckedIcon: checkboxBlankOutline,
  hint: 'Pick one team or both. A forfeit counts as a 0–1 loss.',
} as const;

const TOURNAMENT_PICKER = {
  role: 'radio',
  checkedIcon: radioboxMarked,
  uncheckedIcon: radioboxBlank,
  hint: 'The other team wins. If both are missing, cancel the game.',
} as const;

export function ForfeitPicker({game}: {game: Game}) {
  const {value: teamIds, error, setValue} = useFormValue<(string | null)[]>('teamIds');
  const allowsBoth = game.bracketLabel === null;
  const {role, checkedIcon, uncheckedIcon, hint} = allowsBoth ? LEAGUE_PICKER : TOURNAMENT_PICKER;
  return (
    <FieldFrame label="Who forfeited?" hint={hint} error={error}>
      <ListCard>
        {listGameSides(game).map(({side, teamId, name}) => {
          const isChecked = teamIds.includes(teamId);
          return (
            <ListRow
              key={side}
              role={role}
              aria-checked={isChecked}
              title={name}
              caption={capitalizeFirst(side)}
              leading={<Crest teamId={teamId} name={name} />}
              trailing={
                <Icon
                  source={isChecked ? checkedIcon : uncheckedIcon}
                  size={28}
                  color={isChecked ? 'primary' : 'outline'}
                />
              }
              onPress={() => setValue(allowsBoth ? xor(teamIds, [teamId]) : [teamId])}
            />
          );
        })}
      </ListCard>
    </FieldFrame>
  );
}
