import chartBoxOutline from '@iconify-icons/mdi/chart-box-outline';
import flagOutline from '@iconify-icons/mdi/flag-outline';
import type {Game} from '@pinnie/contract/games';
import {describeMatchup} from '@pinnie/contract/outcomes';
import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {Button} from '../../components/Button';
import {PlayableGameGuard} from '../../components/games/PlayableGameGuard';
import {EmptyState} from '../../components/screen/EmptyState';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {useGetGameQuery} from '../../repositories/games';
import {useGetBoxScoreQuery} from '../../repositories/results';
import {BoxScoreForm} from './BoxScoreForm';

function BoxScoreContent({game}: {game: Game}) {
  const navigation = useNavigation();
  const query = useGetBoxScoreQuery(game.id, {refetchOnMountOrArgChange: true});
  if (game.status === 'forfeit') {
    return (
      <EmptyState
        icon={flagOutline}
        title="A forfeit has no player stats"
        message="If the game was played, correct its result first."
      />
    );
  }
  return (
    <QueryView query={query} waitsForRefresh>
      {boxScore =>
        boxScore.statKeys.length > 0 ? (
          <BoxScoreForm game={game} boxScore={boxScore} />
        ) : (
          <EmptyState
            icon={chartBoxOutline}
            title="This sport has no player stats"
            message="Add what you want to count, such as goals, to the sport."
            action={<Button label="See sports" onPress={() => navigation.navigate('Sports')} />}
          />
        )
      }
    </QueryView>
  );
}

export default function BoxScoreEntryScene({route: {params}}: StaticScreenProps<{gameId: string}>) {
  const query = useGetGameQuery(params.gameId);
  return (
    <Screen kind="form" title="Player stats" subtitle={query.data && describeMatchup(query.data)}>
      <QueryView query={query} waitsForRefresh>
        {game => (
          <PlayableGameGuard game={game}>
            <BoxScoreContent game={game} />
          </PlayableGameGuard>
        )}
      </QueryView>
    </Screen>
  );
}
