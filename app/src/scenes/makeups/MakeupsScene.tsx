import calendarCheckOutline from '@iconify-icons/mdi/calendar-check-outline';
import {GameCard} from '../../components/games/GameCard';
import {ListBody} from '../../components/screen/Body';
import {EmptyState} from '../../components/screen/EmptyState';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {useListMakeupsQuery} from '../../repositories/scheduling';

export default function MakeupsScene() {
  return (
    <Screen title="Make-ups" subtitle="Cancelled games that need a new time">
      <QueryView query={useListMakeupsQuery()}>
        {games => (
          <ListBody
            data={games}
            renderItem={({item}) => (
              <GameCard game={item} showsDay showsLeague destination="MoveGame" />
            )}
            ListEmptyComponent={
              <EmptyState
                icon={calendarCheckOutline}
                title="Nothing to make up"
                message="A cancelled game waits here until you reschedule it."
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
