import type {Game} from '@pinnie/contract/games';
import {listTeamIds} from '@pinnie/contract/outcomes';
import type {ResultRequest} from '@pinnie/contract/results';
import {isEqual} from 'es-toolkit/predicate/isEqual';
import {isRefusal} from '../../networking/apiError';
import {useRecordResultMutation} from '../../repositories/results';
import {useConfirm} from '../overlays/ConfirmProvider';

/** `keptStored`: the admin chose another admin's result. `cancelled`: the admin closed a dialog. */
type RecordOutcome = {kind: 'saved'; game: Game} | {kind: 'keptStored'} | {kind: 'cancelled'};

/** Returns a function that saves a result, asking first if it would overwrite or reset another. */
export function useRecordResult(game: Game) {
  const [sendResult] = useRecordResultMutation();
  const confirm = useConfirm();

  return async function recordResult(request: ResultRequest): Promise<RecordOutcome> {
    const isReopening = request.action === 'reopen';
    try {
      return {kind: 'saved', game: await sendResult({gameId: game.id, ...request}).unwrap()};
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      // `request` describes the teams of `game`, so it must not overwrite a game between others.
      if (error.code === 'staleVersion' && isEqual(error.teamIds, listTeamIds(game))) {
        const answer = await confirm({
          title: 'Someone saved first',
          message: error.message,
          confirmLabel: isReopening ? 'Remove it anyway' : 'Replace with mine',
          cancelLabel: 'Keep theirs',
        });
        if (answer) {
          return recordResult({...request, version: error.version});
        }
        return {kind: answer === false ? 'keptStored' : 'cancelled'};
      }
      if (error.code === 'laterGamesBegun') {
        const answer = await confirm({
          title: 'Reset later games?',
          message: error.message,
          confirmLabel: isReopening ? 'Reset and reopen' : 'Reset and save',
          isDestructive: true,
        });
        return answer ? recordResult({...request, resetLaterGames: true}) : {kind: 'cancelled'};
      }
      throw error;
    }
  };
}
