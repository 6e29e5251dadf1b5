import accountGroupOutline from '@iconify-icons/mdi/account-group-outline';
import {useNavigation} from '@react-navigation/native';
import {Button} from '../Button';
import {ScrollBody} from '../screen/Body';
import {EmptyState} from '../screen/EmptyState';

export function TooFewTeamsState({leagueId}: {leagueId: string}) {
  const navigation = useNavigation();
  return (
    <ScrollBody>
      <EmptyState
        icon={accountGroupOutline}
        title="Not enough teams yet"
        message="Approve at least 2 teams first."
        action={
          <Button
            label="See registrations"
            onPress={() => navigation.navigate('Registrations', {leagueId})}
          />
        }
      />
    </ScrollBody>
  );
}
