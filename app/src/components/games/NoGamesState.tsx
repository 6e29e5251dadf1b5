import trophyOutline from '@iconify-icons/mdi/trophy-outline';
import {useCurrentUser} from '../../repositories/currentUser';
import {BrowseLeaguesButton} from '../BrowseLeaguesButton';
import {EmptyState} from '../screen/EmptyState';

export function NoGamesState() {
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
      action={<BrowseLeaguesButton />}
    />
  );
}
