import type {Game} from '@pinnie/contract/games';
import {View} from 'react-native';
import {GroupHeading} from '../GroupHeading';
import {GameCard} from './GameCard';

/** One game of a list that is ordered by venue. The first game at a venue gets its heading. */
export function ToScoreItem({game, previousGame}: {game: Game; previousGame: Game | undefined}) {
  return (
    <View>
      {previousGame?.venue !== game.venue && <GroupHeading title={game.venue ?? 'No venue'} />}
      <GameCard game={game} showsDay showsLeague destination="ScoreEntry" />
    </View>
  );
}
