import chartBoxOutline from '@iconify-icons/mdi/chart-box-outline';
import type {Game} from '@pinnie/contract/games';
import {hasResult} from '@pinnie/contract/outcomes';
import {forfeitSchema, scoreSchema} from '@pinnie/contract/results';
import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {AccessibilityInfo, Keyboard} from 'react-native';
import {ListCard} from '../../components/Card';
import {Form} from '../../components/forms/Form';
import {useForm} from '../../components/forms/useForm';
import {canTakeStats} from '../../components/games/gameStatus';
import {useRecordResult} from '../../components/games/useRecordResult';
import {ListRow} from '../../components/ListRow';
import {showSuccessToast} from '../../components/overlays/toasts';
import {SegmentedControl} from '../../components/SegmentedControl';
import {ForfeitPicker} from './ForfeitPicker';
import {PreviewSection} from './PreviewSection';
import {SaveStatus} from './SaveStatus';
import {ScoreFields} from './ScoreFields';
import {
  buildResultRequest,
  getStoredValues,
  matchesStoredValues,
  type EntryMode,
  type ScoreFormValues,
} from './scoreFormValues';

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

export function ScoreForm({game, initialMode}: {game: Game; initialMode: EntryMode}) {
  const navigation = useNavigation();
  const [mode, setMode] = useState(initialMode);
  // `game` follows other admins' saves. The form names the version that this admin started from.
  const [baseGame, setBaseGame] = useState(game);
  const recordResult = useRecordResult(baseGame);

  const form = useForm<ScoreFormValues, unknown>({
    schema: mode === 'forfeit' ? forfeitSchema : scoreSchema,
    initialValues: getStoredValues(game),
    onSubmit: saveResult,
  });
  const {values} = form;
  const request = useMemo(() => buildResultRequest(mode, values), [mode, values]);
  const isDirty = !matchesStoredValues(values, baseGame);
  // The socket can report this form's own save before the response arrives.
  const newerGame = game.version > baseGame.version && !form.isSubmitting ? game : null;
  const isUnchanged = !isDirty && mode === baseGame.status && game.version <= baseGame.version;
  const isTournamentTie =
    game.bracketLabel !== null &&
    mode === 'final' &&
    request !== null &&
    values.homeScore === values.awayScore;

  function changeMode(nextMode: EntryMode) {
    Keyboard.dismiss();
    setMode(nextMode);
    const liveValues = {
      ...values,
      homeScore: values.homeScore ?? 0,
      awayScore: values.awayScore ?? 0,
    };
    // Resetting clears the errors of the previous mode.
    form.resetForm({
      values: nextMode === 'live' ? liveValues : values,
      isSubmitting: form.isSubmitting,
    });
  }

  function handleSaved(savedGame: Game) {
    const message = `Saved the ${MODE_NOUNS[mode]}.`;
    setBaseGame(savedGame);
    if (mode === 'live') {
      // The form stays open for the next point, and a toast could cover the steppers.
      AccessibilityInfo.announceForAccessibility(message);
    } else {
      showSuccessToast(message);
      navigation.goBack();
    }
  }

  async function saveResult(): Promise<void> {
    const outcome = request && (await recordResult({...request, version: baseGame.version}));
    if (outcome?.kind === 'saved') {
      handleSaved(outcome.game);
    } else if (outcome?.kind === 'keptStored') {
      navigation.goBack();
    }
  }

  return (
    <Form
      form={{...form, dirty: isDirty}}
      submitLabel={hasResult(baseGame) ? 'Save correction' : `Save ${MODE_NOUNS[mode]}`}
      isSubmitDisabled={isTournamentTie || isUnchanged}
      footerContent={
        <SaveStatus
          baseGame={baseGame}
          newerGame={newerGame}
          isTournamentTie={isTournamentTie}
          isUnchanged={isUnchanged}
        />
      }>
      <SegmentedControl
        label="Kind of result"
        choices={MODE_CHOICES}
        value={mode}
        onChange={changeMode}
      />
      {mode === 'forfeit' ? <ForfeitPicker game={game} /> : <ScoreFields game={game} />}
      <PreviewSection game={game} request={isTournamentTie ? null : request} />
      {mode !== 'forfeit' && canTakeStats(game) && (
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
