import checkCircleOutline from '@iconify-icons/mdi/check-circle-outline';
import {ToScoreItem} from '../../components/games/ToScoreItem';
import {ListBody} from '../../components/screen/Body';
import {EmptyState} from '../../components/screen/EmptyState';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {useListGamesToScoreQuery} from '../../repositories/results';

export default function ToScoreScene() {
  return (
    <Screen title="To score" subtitle="Today's and overdue games, by venue">
      <QueryView query={useListGamesToScoreQuery()}>
        {games => (
          <ListBody
            data={games}
            renderItem={({item, index}) => (
              <ToScoreItem game={item} previousGame={games[index - 1]} />
            )}
            ListEmptyComponent={
              <EmptyState
                icon={checkCircleOutline}
                title="All caught up"
                message="Games appear here on the day they are played."
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
