import calendarEdit from '@iconify-icons/mdi/calendar-edit';
import calendarRemoveOutline from '@iconify-icons/mdi/calendar-remove-outline';
import type {Game} from '@pinnie/contract/games';
import {useNavigation} from '@react-navigation/native';
import {compact} from 'es-toolkit/array/compact';
import type {MenuAction} from '../../components/overlays/menu';
import {getMoveWording} from '../../components/scheduling/moveWording';
import {useGetLeagueQuery} from '../../repositories/leagues';

export function useSchedulingActions(game: Game): MenuAction[] {
  const navigation = useNavigation();
  const {data: league} = useGetLeagueQuery(game.leagueId);
  return compact([
    league?.status !== 'completed' && {
      label: getMoveWording(game).actionLabel,
      icon: calendarEdit,
      writes: true,
      onPress: () => navigation.navigate('MoveGame', {gameId: game.id}),
    },
    game.status === 'scheduled' && {
      label: 'Cancel game',
      icon: calendarRemoveOutline,
      writes: true,
      isDestructive: true,
      onPress: () => navigation.navigate('CancelGame', {gameId: game.id}),
    },
  ]);
}
