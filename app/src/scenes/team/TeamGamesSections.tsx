import calendarClock from '@iconify-icons/mdi/calendar-clock';
import scoreboardOutline from '@iconify-icons/mdi/scoreboard-outline';
import type {Game} from '@pinnie/contract/games';
import {hasResult} from '@pinnie/contract/outcomes';
import {useState} from 'react';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/Card';
import {GameCard} from '../../components/games/GameCard';
import type {IconSource} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {QueryView} from '../../components/screen/QueryView';
import {Section} from '../../components/Section';
import {useListTeamGamesQuery} from '../../repositories/teams';
import {listLatestResults} from '../../utils/listLatestResults';

const INITIAL_GAME_COUNT = 5;
const PAGE_SIZE = 20;

function GamesSection({title, icon, games}: {title: string; icon: IconSource; games: Game[]}) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_GAME_COUNT);
  return (
    games.length > 0 && (
      <Section title={title} icon={icon}>
        {games.slice(0, visibleCount).map(game => (
          <GameCard key={game.id} game={game} showsDay />
        ))}
        {games.length > visibleCount && (
          <Button
            label={`Show more ${title.toLowerCase()}`}
            variant="link"
            size="small"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </Section>
    )
  );
}

export function TeamGamesSections({teamId, leagueId}: {teamId: string; leagueId: string}) {
  const query = useListTeamGamesQuery({teamId, leagueId});
  // `data` would keep the previous league's games after `leagueId` changes.
  return (
    <QueryView query={{...query, data: query.currentData}}>
      {games =>
        games.length === 0 ? (
          <Section title="Games" icon={calendarClock}>
            <ListCard>
              <ListRow title="No games yet" caption="They'll show here once they're posted." />
            </ListCard>
          </Section>
        ) : (
          <>
            <GamesSection
              title="Games"
              icon={calendarClock}
              games={games.filter(game => !hasResult(game))}
            />
            <GamesSection
              title="Results"
              icon={scoreboardOutline}
              games={listLatestResults(games)}
            />
          </>
        )
      }
    </QueryView>
  );
}
