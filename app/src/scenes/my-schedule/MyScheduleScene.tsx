import {GameCalendar} from '../../components/calendar/GameCalendar';
import {NoGamesState} from '../../components/games/NoGamesState';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {useCurrentUser} from '../../repositories/currentUser';
import {useListOwnGamesQuery} from '../../repositories/games';

export default function MyScheduleScene() {
  const {teamIds} = useCurrentUser();
  return (
    <Screen title="My schedule">
      <QueryView query={useListOwnGamesQuery(teamIds)}>
        {games =>
          games.length > 0 ? <GameCalendar games={games} showsLeague /> : <NoGamesState />
        }
      </QueryView>
    </Screen>
  );
}
