import calendarRemoveOutline from '@iconify-icons/mdi/calendar-remove-outline';
import swapHorizontal from '@iconify-icons/mdi/swap-horizontal';
import tournament from '@iconify-icons/mdi/tournament';
import type {Game} from '@pinnie/contract/games';
import {describeMatchup, listTeamIds} from '@pinnie/contract/outcomes';
import {useNavigation} from '@react-navigation/native';
import {isEqual} from 'es-toolkit/predicate/isEqual';
import {useState, type PropsWithChildren} from 'react';
import {Button} from '../Button';
import {EmptyState} from '../screen/EmptyState';

type GuardProps = PropsWithChildren<{game: Game}>;

/** Unmounts `children` when the teams change, so that their input cannot be saved for other teams. */
function TeamChangeGuard({game, children}: GuardProps) {
  const teamIds = listTeamIds(game);
  const [acknowledgedTeamIds, setAcknowledgedTeamIds] = useState(teamIds);
  if (isEqual(teamIds, acknowledgedTeamIds)) {
    return children;
  }
  return (
    <EmptyState
      icon={swapHorizontal}
      title="This game's teams changed"
      message={`It is now ${describeMatchup(game)}, so what you entered no longer applies.`}
      action={<Button label="Start again" onPress={() => setAcknowledgedTeamIds(teamIds)} />}
    />
  );
}

/** Renders a form for the score or stats of `game`, or the reason why it accepts neither. */
export function PlayableGameGuard({game, children}: GuardProps) {
  const navigation = useNavigation();
  if (game.status === 'cancelled') {
    return (
      <EmptyState
        icon={calendarRemoveOutline}
        title="This game is cancelled"
        message="Reschedule it first. If it was played after all, keep its original time."
        action={
          <Button
            writes
            label="Reschedule game"
            onPress={() => navigation.navigate('MoveGame', {gameId: game.id})}
          />
        }
      />
    );
  }
  if (listTeamIds(game).length < 2) {
    return (
      <EmptyState
        icon={tournament}
        title="The teams aren't known yet"
        message={`This game is ${describeMatchup(game)}. Score the earlier round first.`}
        action={
          <Button
            label="See the bracket"
            onPress={() =>
              navigation.navigate('League', {leagueId: game.leagueId, tab: 'bracket'}, {pop: true})
            }
          />
        }
      />
    );
  }
  return <TeamChangeGuard game={game}>{children}</TeamChangeGuard>;
}
