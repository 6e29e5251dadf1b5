import calendarBlankOutline from '@iconify-icons/mdi/calendar-blank-outline';
import type {Game} from '@pinnie/contract/games';
import type {League} from '@pinnie/contract/leagues';
import {useState} from 'react';
import {GameCalendar} from '../../components/calendar/GameCalendar';
import {Chip} from '../../components/Chip';
import {QueryView} from '../../components/screen/QueryView';
import {useCurrentUser} from '../../repositories/currentUser';
import {useListLeagueGamesQuery} from '../../repositories/games';
import {includesAnyTeam} from '../../utils/gameSides';
import {UnpublishedState} from './UnpublishedState';

function LeagueCalendar({games}: {games: Game[]}) {
  const {teamIds} = useCurrentUser();
  const [isFiltered, setIsFiltered] = useState(false);
  const ownGames = games.filter(game => includesAnyTeam(game, teamIds));
  const hasOwnGames = ownGames.length > 0;
  return (
    <GameCalendar
      games={isFiltered && hasOwnGames ? ownGames : games}
      filter={
        hasOwnGames && (
          <Chip
            label="My games"
            isSelected={isFiltered}
            onPress={() => setIsFiltered(!isFiltered)}
          />
        )
      }
    />
  );
}

export function ScheduleTab({league}: {league: League}) {
  return (
    <QueryView query={useListLeagueGamesQuery(league.id)}>
      {games =>
        games.length > 0 ? (
          <LeagueCalendar games={games} />
        ) : (
          <UnpublishedState league={league} icon={calendarBlankOutline} title="No games yet" />
        )
      }
    </QueryView>
  );
}
