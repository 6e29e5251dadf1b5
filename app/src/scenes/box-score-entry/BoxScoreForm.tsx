import {updateBoxScoreSchema, type BoxScore} from '@pinnie/contract/boxScores';
import type {Game} from '@pinnie/contract/games';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {ListCard} from '../../components/Card';
import {Column, Row} from '../../components/Flex';
import {Form} from '../../components/forms/Form';
import {NumberInput} from '../../components/forms/NumberInput';
import {useForm} from '../../components/forms/useForm';
import {SideSwitch} from '../../components/games/SideSwitch';
import {showSuccessToast} from '../../components/overlays/toasts';
import {Text} from '../../components/Text';
import {useUpdateBoxScoreMutation} from '../../repositories/results';
import {FONTS} from '../../styles/typography';
import {capitalizeFirst} from '../../utils/text';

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
          ({userId, displayName, photoUrl, ...player}, playerIndex) =>
            player.teamId === teamId && (
              <Row key={userId} gap={8} justify="flex-end" wrap style={styles.row}>
                <Row gap={8} style={styles.player}>
                  <Avatar userId={userId} name={displayName ?? ''} photoUrl={photoUrl} size={32} />
                  <Text variant="bodyStrong" grow>
                    {displayName}
                  </Text>
                </Row>
                <Row gap={8} justify="flex-end" wrap style={styles.inputs}>
                  {statKeys.map((key, keyIndex) => {
                    const lineIndex = playerIndex * statKeys.length + keyIndex;
                    return (
                      <Column key={key} gap={2} align="center">
                        <Text variant="small" color="muted">
                          {capitalizeFirst(key)}
                        </Text>
                        <NumberInput
                          aria-label={`${displayName} ${key}`}
                          value={form.values.lines[lineIndex]?.value ?? null}
                          onChange={value =>
                            form.setFieldValue(`lines[${lineIndex}].value`, value, false)
                          }
                          boxStyle={styles.inputBox}
                          style={styles.input}
                        />
                      </Column>
                    );
                  })}
                </Row>
              </Row>
            ),
        )}
      </ListCard>
      <Text variant="caption" color="muted" align="center">
        Leave a player blank if they didn't play. Only final games count toward season stats.
      </Text>
    </Form>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: 8},
  player: {flexGrow: 1, flexBasis: 120},
  inputs: {flexShrink: 1},
  inputBox: {width: 52, minHeight: 44, paddingHorizontal: 0},
  input: {paddingVertical: 0, fontFamily: FONTS.numeral, fontSize: 22, textAlign: 'center'},
});
