import type {Game} from '@pinnie/contract/games';
import {listGameSides} from '../../utils/gameSides';
import {SegmentedControl} from '../SegmentedControl';

interface SideSwitchProps {
  game: Game;
  teamId: string | null;
  onChange(teamId: string | null): void;
}

export function SideSwitch({game, teamId, onChange}: SideSwitchProps) {
  const choices = listGameSides(game).map(side => ({value: side.teamId, label: side.name}));
  return <SegmentedControl label="Team" choices={choices} value={teamId} onChange={onChange} />;
}
