import {describeMatchup} from '@pinnie/contract/outcomes';
import type {StaticScreenProps} from '@react-navigation/native';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {useGetGameQuery} from '../../repositories/games';
import {useGetBoxScoreQuery} from '../../repositories/results';
import {BoxScoreForm} from './BoxScoreForm';

export default function BoxScoreEntryScene({route: {params}}: StaticScreenProps<{gameId: string}>) {
  const gameQuery = useGetGameQuery(params.gameId);
  const boxScoreQuery = useGetBoxScoreQuery(params.gameId, {refetchOnMountOrArgChange: true});
  return (
    <Screen
      kind="form"
      title="Player stats"
      subtitle={gameQuery.data && describeMatchup(gameQuery.data)}>
      <QueryView query={gameQuery}>
        {game => (
          <QueryView query={boxScoreQuery} waitsForRefresh>
            {boxScore => <BoxScoreForm game={game} boxScore={boxScore} />}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
