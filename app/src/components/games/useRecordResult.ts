import type {Game} from '@pinnie/contract/games';
import type {ResultRequest} from '@pinnie/contract/results';
import {isRefusal} from '../../networking/apiError';
import {useRecordResultMutation} from '../../repositories/results';
import {useConfirm} from '../overlays/ConfirmProvider';

/** `keptStored`: the admin chose another admin's result. `cancelled`: the admin backed out. */
export type RecordOutcome =
  {kind: 'saved'; game: Game} | {kind: 'keptStored'} | {kind: 'cancelled'};

/** Returns a function that saves a result, asking first if it would overwrite or reset another. */
export function useRecordResult(gameId: string) {
  const [sendResult] = useRecordResultMutation();
  const confirm = useConfirm();

  return async function recordResult(request: ResultRequest): Promise<RecordOutcome> {
    try {
      return {kind: 'saved', game: await sendResult({gameId, ...request}).unwrap()};
    } catch (error) {
      if (isRefusal(error) && error.code === 'staleVersion') {
        const answer = await confirm({
          title: 'Someone saved first',
          message: error.message,
          confirmLabel: 'Replace with mine',
          cancelLabel: 'Keep theirs',
        });
        if (answer) {
          return recordResult({...request, version: error.version});
        }
        return {kind: answer === false ? 'keptStored' : 'cancelled'};
      }
      if (isRefusal(error) && error.code === 'laterGamesBegun') {
        const answer = await confirm({
          title: 'Reset later games?',
          message: error.message,
          confirmLabel: 'Reset and save',
          isDestructive: true,
        });
        return answer ? recordResult({...request, resetLaterGames: true}) : {kind: 'cancelled'};
      }
      throw error;
    }
  };
}
