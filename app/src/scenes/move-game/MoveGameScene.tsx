import {describeMatchup} from '@pinnie/contract/outcomes';
import type {StaticScreenProps} from '@react-navigation/native';
import {getMoveWording} from '../../components/scheduling/moveWording';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {useGetGameQuery} from '../../repositories/games';
import {MoveGameForm} from './MoveGameForm';

export default function MoveGameScene({route: {params}}: StaticScreenProps<{gameId: string}>) {
  const query = useGetGameQuery(params.gameId);
  return (
    <Screen
      kind="form"
      title={query.data ? getMoveWording(query.data).actionLabel : 'Time and venue'}
      subtitle={query.data && describeMatchup(query.data)}>
      <QueryView query={query} waitsForRefresh>
        {game => <MoveGameForm game={game} />}
      </QueryView>
    </Screen>
  );
}
