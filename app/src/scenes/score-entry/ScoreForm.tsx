import chartBoxOutline from '@iconify-icons/mdi/chart-box-outline';
import type {Game} from '@pinnie/contract/games';
import {hasResult} from '@pinnie/contract/outcomes';
import {forfeitSchema, scoreSchema, TOURNAMENT_TIE_MESSAGE} from '@pinnie/contract/results';
import {useNavigation} from '@react-navigation/native';
import {isEqual} from 'es-toolkit/predicate/isEqual';
import {useMemo, useState} from 'react';
import {ListCard} from '../../components/Card';
import {Form} from '../../components/forms/Form';
import {useForm} from '../../components/forms/useForm';
import {useRecordResult} from '../../components/games/useRecordResult';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {showSuccessToast} from '../../components/overlays/toasts';
import {SegmentedControl} from '../../components/SegmentedControl';
import {listGameSides} from '../../utils/gameSides';
import {ForfeitPicker} from './ForfeitPicker';
import {PreviewSection} from './PreviewSection';
import {buildResultRequest, type EntryMode, type ScoreFormValues} from './resultRequest';
import {ScoreStepper} from './ScoreStepper';

const MODE_CHOICES = [
  {value: 'live', label: 'Live'},
  {value: 'final', label: 'Final'},
  {value: 'forfeit', label: 'Forfeit'},
] as const;

const MODE_NOUNS: Record<EntryMode, string> = {
  live: 'live score',
  final: 'final score',
  forfeit: 'forfeit',
};

function getFormValues({homeScore, awayScore, forfeitTeamIds}: Game): ScoreFormValues {
  return {homeScore, awayScore, teamIds: forfeitTeamIds};
}

export function ScoreForm({game, initialMode}: {game: Game; initialMode: EntryMode}) {
  const navigation = useNavigation();
  const recordResult = useRecordResult(game.id);
  const [mode, setMode] = useState(initialMode);
  // `game` follows other admins' saves. The form names the version that this admin last saw.
  const [baseGame, setBaseGame] = useState(game);

  const form = useForm<ScoreFormValues, unknown>({
    schema: mode === 'forfeit' ? forfeitSchema : scoreSchema,
    initialValues: getFormValues(game),
    onSubmit: saveResult,
  });
  const request = useMemo(() => buildResultRequest(mode, form.values), [mode, form.values]);
  const isTournamentTie =
    game.bracketLabel !== null &&
    mode === 'final' &&
    request !== null &&
    form.values.homeScore === form.values.awayScore;

  async function saveResult(): Promise<void> {
    const outcome = request && (await recordResult({...request, version: baseGame.version}));
    if (outcome?.kind === 'saved') {
      showSuccessToast(`Saved the ${MODE_NOUNS[mode]}.`);
      setBaseGame(outcome.game);
    }
    // A live score stays open for the next point.
    if (outcome?.kind === 'keptStored' || (outcome?.kind === 'saved' && mode !== 'live')) {
      navigation.goBack();
    }
  }

  return (
    <Form
      form={{...form, dirty: !isEqual(form.values, getFormValues(baseGame))}}
      submitLabel={hasResult(baseGame) ? 'Save correction' : `Save ${MODE_NOUNS[mode]}`}
      isSubmitDisabled={isTournamentTie}
      footerContent={isTournamentTie && <Notice tone="warning" message={TOURNAMENT_TIE_MESSAGE} />}>
      <SegmentedControl
        label="Kind of result"
        choices={MODE_CHOICES}
        value={mode}
        onChange={setMode}
      />
      {mode === 'forfeit' ? (
        <ForfeitPicker game={baseGame} />
      ) : (
        <ListCard>
          {listGameSides(baseGame).map(side => (
            <ScoreStepper
              key={side.side}
              {...side}
              autoFocus={side.side === 'home' && side.score === null}
            />
          ))}
        </ListCard>
      )}
      <PreviewSection game={game} request={isTournamentTie ? null : request} />
      {mode !== 'forfeit' && game.status !== 'forfeit' && (
        <ListCard>
          <ListRow
            writes
            icon={chartBoxOutline}
            title="Player stats"
            caption="Optional"
            onPress={() => navigation.navigate('BoxScoreEntry', {gameId: game.id})}
          />
        </ListCard>
      )}
    </Form>
  );
}
