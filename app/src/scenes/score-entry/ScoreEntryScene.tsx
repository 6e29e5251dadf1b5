import {hasResult} from '@pinnie/contract/outcomes';
import type {StaticScreenProps} from '@react-navigation/native';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {useGetGameQuery} from '../../repositories/games';
import {joinCaption} from '../../utils/text';
import {formatTime} from '../../utils/time';
import {ScoreForm} from './ScoreForm';

export default function ScoreEntryScene({
  route: {params},
}: StaticScreenProps<{gameId: string; mode?: 'forfeit'}>) {
  const query = useGetGameQuery(params.gameId);
  const {data} = query;
  return (
    <Screen
      kind="form"
      title={data && hasResult(data) ? 'Correct result' : 'Enter score'}
      subtitle={
        data && joinCaption(data.leagueName, data.venue, data.startsAt && formatTime(data.startsAt))
      }>
      <QueryView query={query} waitsForRefresh>
        {game => (
          <ScoreForm
            game={game}
            initialMode={
              params.mode === 'forfeit' || game.status === 'forfeit' ? 'forfeit' : 'final'
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
