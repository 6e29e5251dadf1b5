import chartBoxOutline from '@iconify-icons/mdi/chart-box-outline';
import flagOutline from '@iconify-icons/mdi/flag-outline';
import restore from '@iconify-icons/mdi/restore';
import type {Game} from '@pinnie/contract/games';
import {canTakeResult, describeOutcome, hasBegun, hasResult} from '@pinnie/contract/outcomes';
import {useNavigation} from '@react-navigation/native';
import {compact} from 'es-toolkit/array/compact';
import {useSave} from '../../components/forms/useSave';
import {useRecordResult} from '../../components/games/useRecordResult';
import {useConfirm} from '../../components/overlays/ConfirmProvider';
import {MenuButton} from '../../components/overlays/MenuButton';
import {useSchedulingActions} from './useSchedulingActions';

export function GameMenu({game}: {game: Game}) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [recordResult] = useSave(useRecordResult(game.id));
  const schedulingActions = useSchedulingActions(game);
  const gameId = game.id;

  async function reopenGame() {
    const isConfirmed = await confirm({
      title: 'Reopen this game?',
      message: `This removes the score (${describeOutcome(game)})${hasResult(game) ? ' and tells both teams' : ''}.`,
      confirmLabel: 'Reopen game',
      isDestructive: true,
    });
    if (isConfirmed) {
      await recordResult({action: 'reopen', version: game.version});
    }
  }

  const isPlayable = canTakeResult(game) && game.status !== 'forfeit';
  const resultActions = compact([
    isPlayable && {
      label: 'Enter player stats',
      icon: chartBoxOutline,
      writes: true,
      onPress: () => navigation.navigate('BoxScoreEntry', {gameId}),
    },
    isPlayable && {
      label: 'Mark a forfeit',
      icon: flagOutline,
      writes: true,
      onPress: () => navigation.navigate('ScoreEntry', {gameId, mode: 'forfeit'}),
    },
    hasBegun(game) && {
      label: 'Reopen game',
      icon: restore,
      writes: true,
      isDestructive: true,
      onPress: reopenGame,
    },
  ]);
  return <MenuButton title="Manage game" actions={[...resultActions, ...schedulingActions]} />;
}
