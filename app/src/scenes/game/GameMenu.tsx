import calendarRemoveOutline from '@iconify-icons/mdi/calendar-remove-outline';
import chartBoxOutline from '@iconify-icons/mdi/chart-box-outline';
import flagOutline from '@iconify-icons/mdi/flag-outline';
import type {Game} from '@pinnie/contract/games';
import {canTakeResult} from '@pinnie/contract/outcomes';
import {useNavigation} from '@react-navigation/native';
import {compact} from 'es-toolkit/array/compact';
import {canTakeStats} from '../../components/games/gameStatus';
import {MenuButton} from '../../components/overlays/MenuButton';
import {useMoveAction} from './useMoveAction';
import {useReopenAction} from './useReopenAction';

export function GameMenu({game}: {game: Game}) {
  const navigation = useNavigation();
  const moveAction = useMoveAction(game);
  const reopenAction = useReopenAction(game);
  const gameId = game.id;

  const actions = compact([
    canTakeStats(game) && {
      label: 'Enter player stats',
      icon: chartBoxOutline,
      writes: true,
      onPress: () => navigation.navigate('BoxScoreEntry', {gameId}),
    },
    canTakeResult(game) &&
      game.status !== 'forfeit' && {
        label: 'Mark a forfeit',
        icon: flagOutline,
        writes: true,
        onPress: () => navigation.navigate('ScoreEntry', {gameId, mode: 'forfeit'}),
      },
    moveAction,
    reopenAction,
    game.status === 'scheduled' && {
      label: 'Cancel game',
      icon: calendarRemoveOutline,
      writes: true,
      isDestructive: true,
      onPress: () => navigation.navigate('CancelGame', {gameId}),
    },
  ]);
  return <MenuButton title="Manage game" actions={actions} />;
}
