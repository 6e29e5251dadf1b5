import type {Game} from '@pinnie/contract/games';
import {canTakeResult, hasResult} from '@pinnie/contract/outcomes';
import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {Button} from '../../components/Button';
import {ScrollBody} from '../../components/screen/Body';
import {Footer} from '../../components/screen/Footer';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {useCurrentUser} from '../../repositories/currentUser';
import {useGameOrListedCopy} from '../../repositories/games';
import {joinCaption} from '../../utils/text';
import {BoxScoreSection} from './BoxScoreSection';
import {GameFacts} from './GameFacts';
import {GameMenu} from './GameMenu';
import {HistorySection} from './HistorySection';
import {Scoreboard} from './Scoreboard';

function ScoreFooter({game}: {game: Game}) {
  const navigation = useNavigation();
  return (
    <Footer>
      <Button
        writes
        label={hasResult(game) ? 'Correct result' : 'Enter score'}
        variant={hasResult(game) ? 'secondary' : 'primary'}
        onPress={() => navigation.navigate('ScoreEntry', {gameId: game.id})}
      />
    </Footer>
  );
}

export default function GameScene({route: {params}}: StaticScreenProps<{gameId: string}>) {
  const {isAdmin} = useCurrentUser();
  const query = useGameOrListedCopy(params.gameId);
  return (
    <Screen
      title="Game"
      subtitle={joinCaption(query.data?.leagueName, query.data?.roundName)}
      actions={isAdmin && query.data && <GameMenu game={query.data} />}>
      <QueryView query={query}>
        {game => (
          <>
            <ScrollBody hero={<Scoreboard game={game} />}>
              <GameFacts game={game} />
              {canTakeResult(game) && game.status !== 'forfeit' && (
                <BoxScoreSection key={`${game.homeTeamId}/${game.awayTeamId}`} game={game} />
              )}
              <HistorySection game={game} />
            </ScrollBody>
            {isAdmin && canTakeResult(game) && <ScoreFooter game={game} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
