import accountGroupOutline from '@iconify-icons/mdi/account-group-outline';
import plus from '@iconify-icons/mdi/plus';
import {useNavigation} from '@react-navigation/native';
import {BrowseLeaguesButton} from '../../components/BrowseLeaguesButton';
import {Button} from '../../components/Button';
import {ScrollBody} from '../../components/screen/Body';
import {EmptyState} from '../../components/screen/EmptyState';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {Section} from '../../components/Section';
import {JoinRequestSection} from '../../components/teams/JoinRequestSection';
import {useListOwnTeamsQuery} from '../../repositories/teams';
import {OwnTeamCard} from './OwnTeamCard';

export default function TeamsScene() {
  const navigation = useNavigation();
  return (
    <Screen
      kind="tab"
      title="Teams"
      actions={
        <Button
          writes
          label="New team"
          icon={plus}
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('CreateTeam')}
        />
      }>
      <QueryView query={useListOwnTeamsQuery()}>
        {teams => (
          <ScrollBody>
            <JoinRequestSection kind="receivedInvites" />
            <JoinRequestSection kind="receivedRequests" />
            <JoinRequestSection kind="sentRequests" />
            {teams.length > 0 ? (
              <Section title="My teams" icon={accountGroupOutline}>
                {teams.map(team => (
                  <OwnTeamCard key={team.id} team={team} />
                ))}
              </Section>
            ) : (
              <EmptyState
                icon={accountGroupOutline}
                title="You're not on a team yet"
                message="Pick a league to find a team, start your own or post as a free agent."
                action={<BrowseLeaguesButton />}
              />
            )}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
