import trophyOutline from '@iconify-icons/mdi/trophy-outline';
import {useNavigation} from '@react-navigation/native';
import {useCurrentUser} from '../../repositories/currentUser';
import {Button} from '../Button';
import {EmptyState} from '../screen/EmptyState';

export function NoGamesState() {
  const navigation = useNavigation();
  const {teamIds} = useCurrentUser();
  return (
    <EmptyState
      icon={trophyOutline}
      title="Join a league to see games"
      message={
        teamIds.length > 0
          ? 'Already registered? Your games appear once the schedule is posted.'
          : 'Start a team, ask to join one, or post as a free agent.'
      }
      action={
        <Button
          label="Browse leagues"
          onPress={() => navigation.navigate('Tabs', {screen: 'Leagues'}, {pop: true})}
        />
      }
    />
  );
}
