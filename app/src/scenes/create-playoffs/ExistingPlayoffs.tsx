import tournament from '@iconify-icons/mdi/tournament';
import type {PlayoffField} from '@pinnie/contract/brackets';
import {useNavigation} from '@react-navigation/native';
import {ListCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';

export function ExistingPlayoffs({playoffs}: {playoffs: PlayoffField['existingPlayoffs']}) {
  const navigation = useNavigation();
  return (
    <ListCard>
      {playoffs.map(({id, name}) => (
        <ListRow
          key={id}
          icon={tournament}
          title={name}
          caption="Its teams can't enter a second bracket"
          onPress={() => navigation.navigate('League', {leagueId: id})}
        />
      ))}
    </ListCard>
  );
}
