import calendarEdit from '@iconify-icons/mdi/calendar-edit';
import type {Game} from '@pinnie/contract/games';
import {useNavigation} from '@react-navigation/native';
import type {MenuAction} from '../../components/overlays/menu';
import {getMoveWording} from '../../components/scheduling/moveWording';
import {useGetLeagueQuery} from '../../repositories/leagues';

/** Returns null once the league is completed, because its games can no longer move. */
export function useMoveAction(game: Game): MenuAction | null {
  const navigation = useNavigation();
  const {data: league} = useGetLeagueQuery(game.leagueId);
  if (league?.status === 'completed') {
    return null;
  }
  return {
    label: getMoveWording(game).actionLabel,
    icon: calendarEdit,
    writes: true,
    onPress: () => navigation.navigate('MoveGame', {gameId: game.id}),
  };
}
