import formatListNumbered from '@iconify-icons/mdi/format-list-numbered';
import trophyOutline from '@iconify-icons/mdi/trophy-outline';
import type {League} from '@pinnie/contract/leagues';
import {useNavigation} from '@react-navigation/native';
import {useListPlayoffsQuery} from '../../repositories/leagues';
import type {MenuAction} from '../overlays/menu';

/** Returns the actions that open `screen` for a league's playoffs, or for the playoffs' league. */
export function useLinkedLeagueActions(
  {id, type, parentLeagueId}: League,
  screen: 'League' | 'ManageLeague',
): MenuAction[] {
  const navigation = useNavigation();
  const {data: playoffs = []} = useListPlayoffsQuery(id, {skip: type === 'tournament'});
  const openLeague = (leagueId: string) => navigation.navigate(screen, {leagueId}, {pop: true});

  if (parentLeagueId) {
    return [
      {
        label: 'Go to the regular season',
        icon: formatListNumbered,
        onPress: () => openLeague(parentLeagueId),
      },
    ];
  }
  return playoffs.map(tournament => ({
    label: `Go to ${tournament.name}`,
    icon: trophyOutline,
    onPress: () => openLeague(tournament.id),
  }));
}
