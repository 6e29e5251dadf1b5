import {updateBoxScoreSchema, type BoxScore} from '@pinnie/contract/boxScores';
import type {Game} from '@pinnie/contract/games';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {ListCard} from '../../components/Card';
import {Form} from '../../components/forms/Form';
import {useForm} from '../../components/forms/useForm';
import {SideSwitch} from '../../components/games/SideSwitch';
import {showSuccessToast} from '../../components/overlays/toasts';
import {Text} from '../../components/Text';
import {useUpdateBoxScoreMutation} from '../../repositories/results';
import {PlayerStatsRow} from './PlayerStatsRow';

export function BoxScoreForm({game, boxScore}: {game: Game; boxScore: BoxScore}) {
  const navigation = useNavigation();
  const [updateBoxScore] = useUpdateBoxScoreMutation();
  const [teamId, setTeamId] = useState(game.homeTeamId);
  // Inputs are bound by index, so a roster that changes meanwhile must not reorder them.
  const [{statKeys, players}] = useState({
    ...boxScore,
    players: boxScore.players.filter(player => player.userId !== null),
  });
  const initialLines = players.flatMap(player =>
    statKeys.map(key => ({
      teamId: player.teamId,
      userId: player.userId,
      key,
      value: player.stats[key] ?? null,
    })),
  );

  const form = useForm({
    schema: updateBoxScoreSchema,
    initialValues: {lines: initialLines},
    async onSubmit({lines}) {
      // Only edited lines are sent, so two admins can each enter one team.
      const editedLines = lines.filter((line, index) => line.value !== initialLines[index]?.value);
      await updateBoxScore({gameId: game.id, lines: editedLines}).unwrap();
      showSuccessToast('Saved the player stats.');
      navigation.goBack();
    },
  });

  return (
    <Form form={form} submitLabel="Save stats">
      <SideSwitch game={game} teamId={teamId} onChange={setTeamId} />
      <ListCard>
        {players.map(
          (player, index) =>
            player.teamId === teamId && (
              <PlayerStatsRow
                key={player.userId}
                player={player}
                statKeys={statKeys}
                firstLineIndex={index * statKeys.length}
              />
            ),
        )}
      </ListCard>
      <Text variant="caption" color="muted" align="center">
        Leave a player blank if they didn't play. Only final games count toward season stats.
      </Text>
    </Form>
  );
}
