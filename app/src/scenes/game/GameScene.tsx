import type {StaticScreenProps} from '@react-navigation/native';
import {canTakeStats} from '../../components/games/gameStatus';
import {ScrollBody} from '../../components/screen/Body';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {useCurrentUser} from '../../repositories/currentUser';
import {useGameOrListedCopy} from '../../repositories/games';
import {joinCaption} from '../../utils/text';
import {BoxScoreSection} from './BoxScoreSection';
import {GameFacts} from './GameFacts';
import {GameFooter} from './GameFooter';
import {GameMenu} from './GameMenu';
import {HistorySection} from './HistorySection';
import {Scoreboard} from './Scoreboard';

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
              {canTakeStats(game) && (
                <BoxScoreSection key={`${game.homeTeamId}/${game.awayTeamId}`} game={game} />
              )}
              <HistorySection game={game} />
            </ScrollBody>
            {isAdmin && <GameFooter game={game} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
