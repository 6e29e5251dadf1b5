import type {Game} from '@pinnie/contract/games';
import {describeOutcome} from '@pinnie/contract/outcomes';
import {TOURNAMENT_TIE_MESSAGE} from '@pinnie/contract/results';
import {Notice} from '../../components/Notice';
import {Text} from '../../components/Text';

interface SaveStatusProps {
  /** The version of the game that the form was opened on, or last saved. */
  baseGame: Game;
  /** A later version, if one has been saved since. */
  newerGame: Game | null;
  isTournamentTie: boolean;
  isUnchanged: boolean;
}

/** Explains, above the submit button, why it is disabled or what it would overwrite. */
export function SaveStatus({baseGame, newerGame, isTournamentTie, isUnchanged}: SaveStatusProps) {
  if (isTournamentTie) {
    return <Notice tone="warning" message={TOURNAMENT_TIE_MESSAGE} />;
  }
  if (newerGame) {
    return <Notice tone="warning" message={`Saved meanwhile: ${describeOutcome(newerGame)}.`} />;
  }
  return (
    isUnchanged && (
      <Text role="status" variant="caption" color="muted" align="center">
        {baseGame.status === 'live'
          ? `Everyone sees ${baseGame.homeScore}–${baseGame.awayScore}. Choose Final when it ends.`
          : 'This is the saved result. Change it to correct it.'}
      </Text>
    )
  );
}
