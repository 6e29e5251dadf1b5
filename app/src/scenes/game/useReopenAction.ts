import restore from '@iconify-icons/mdi/restore';
import type {Game} from '@pinnie/contract/games';
import {describeOutcome, hasBegun} from '@pinnie/contract/outcomes';
import {useConfirmedSave} from '../../components/forms/useConfirmedSave';
import {useRecordResult} from '../../components/games/useRecordResult';
import type {MenuAction} from '../../components/overlays/menu';

const RESULT_WORDING = {
  label: 'Reopen game',
  title: 'Reopen this game?',
  effect: 'Both teams are notified.',
};

const LIVE_SCORE_WORDING = {
  label: 'Clear live score',
  title: 'Clear the live score?',
  effect: 'You can then cancel the game, or score it again.',
};

/** Returns null for a game that has no score to remove. */
export function useReopenAction(game: Game): MenuAction | null {
  const recordResult = useRecordResult(game);
  const {label, title, effect} = game.status === 'live' ? LIVE_SCORE_WORDING : RESULT_WORDING;
  const [confirmReopening] = useConfirmedSave(
    {
      title,
      message: `This removes the score (${describeOutcome(game)}). ${effect}`,
      confirmLabel: label,
      isDestructive: true,
    },
    () => recordResult({action: 'reopen', version: game.version}),
  );
  return hasBegun(game)
    ? {label, icon: restore, writes: true, isDestructive: true, onPress: confirmReopening}
    : null;
}
