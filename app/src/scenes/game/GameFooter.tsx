import type {Game} from '@pinnie/contract/games';
import {canTakeResult, hasResult} from '@pinnie/contract/outcomes';
import {useNavigation} from '@react-navigation/native';
import {Button} from '../../components/Button';
import {getScoreActionLabel} from '../../components/games/gameStatus';
import {Footer} from '../../components/screen/Footer';
import {useMoveAction} from './useMoveAction';

/** An admin's main action: the score or, for a game that cannot take one, its time and venue. */
export function GameFooter({game}: {game: Game}) {
  const navigation = useNavigation();
  const moveAction = useMoveAction(game);
  const scoreAction = {
    label: getScoreActionLabel(game),
    onPress: () => navigation.navigate('ScoreEntry', {gameId: game.id}),
  };
  const action = canTakeResult(game) ? scoreAction : moveAction;
  return (
    action && (
      <Footer>
        <Button
          writes
          label={action.label}
          variant={hasResult(game) ? 'secondary' : 'primary'}
          onPress={action.onPress}
        />
      </Footer>
    )
  );
}
