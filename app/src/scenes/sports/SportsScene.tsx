import plus from '@iconify-icons/mdi/plus';
import whistleOutline from '@iconify-icons/mdi/whistle-outline';
import {useNavigation} from '@react-navigation/native';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {ListBody} from '../../components/screen/Body';
import {EmptyState} from '../../components/screen/EmptyState';
import {Footer} from '../../components/screen/Footer';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {SportTile} from '../../components/SportTile';
import {useListSportsQuery} from '../../repositories/sports';
import {capitalizeFirst} from '../../utils/text';

export default function SportsScene() {
  const navigation = useNavigation();
  return (
    <Screen title="Sports" subtitle="Their icons and player stats">
      <QueryView query={useListSportsQuery()}>
        {sports => (
          <ListBody
            data={sports}
            renderItem={({item: sport}) => (
              <ListCard>
                <ListRow
                  writes
                  leading={<SportTile icon={sport.icon} />}
                  title={sport.name}
                  caption={capitalizeFirst(sport.statKeys.join(', ')) || 'No player stats'}
                  onPress={() => navigation.navigate('EditSport', {sportId: sport.id})}
                />
              </ListCard>
            )}
            ListEmptyComponent={
              <EmptyState
                icon={whistleOutline}
                title="No sports yet"
                message="Add a sport before you create a league."
              />
            }
          />
        )}
      </QueryView>
      <Footer>
        <Button
          writes
          label="New sport"
          icon={plus}
          onPress={() => navigation.navigate('CreateSport')}
        />
      </Footer>
    </Screen>
  );
}
