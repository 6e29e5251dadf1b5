import {formatCount} from '@pinnie/contract/wording';
import {useNavigation} from '@react-navigation/native';
import {useGetLeagueProgressQuery} from '../../repositories/leagues';
import {Button} from '../Button';
import {Notice} from '../Notice';

/** Warns that a schedule or bracket includes only the approved teams. */
export function PendingTeamsNotice({leagueId}: {leagueId: string}) {
  const navigation = useNavigation();
  const pendingTeamCount = useGetLeagueProgressQuery(leagueId).data?.pendingTeamCount ?? 0;
  return (
    pendingTeamCount > 0 && (
      <Notice
        tone="warning"
        message={`${formatCount(pendingTeamCount, 'team is', 'teams are')} waiting for approval, and will be left out.`}
        action={
          <Button
            label="Review"
            variant="link"
            size="small"
            onPress={() => navigation.navigate('Registrations', {leagueId})}
          />
        }
      />
    )
  );
}
