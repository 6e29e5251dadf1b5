import handWaveOutline from '@iconify-icons/mdi/hand-wave-outline';
import lockOutline from '@iconify-icons/mdi/lock-outline';
import {isActiveEntry} from '@pinnie/contract/leagueEntries';
import type {Team} from '@pinnie/contract/teams';
import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {Badge} from '../../components/Badge';
import {ListCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {SchoolmateSearch} from '../../components/SchoolmateSearch';
import {ScrollBody} from '../../components/screen/Body';
import {EmptyState} from '../../components/screen/EmptyState';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {InviteButton} from '../../components/teams/InviteButton';
import {useTeamRole} from '../../components/teams/useTeamRole';
import {useGetTeamQuery} from '../../repositories/teams';
import {TeamLinkSection} from './TeamLinkSection';

function CaptainOptions({team}: {team: Team}) {
  const navigation = useNavigation();
  const entries = team.entries.filter(isActiveEntry);
  return (
    <>
      <SchoolmateSearch
        renderAction={({id, displayName}) =>
          team.members.some(member => member.userId === id) ? (
            <Badge label="On the team" tone="neutral" />
          ) : (
            <InviteButton teamId={team.id} userId={id} displayName={displayName} />
          )
        }
      />
      {entries.length > 0 && (
        <ListCard>
          {entries.map(({leagueId, leagueName}) => (
            <ListRow
              key={leagueId}
              icon={handWaveOutline}
              title="Free agents"
              caption={leagueName}
              onPress={() => navigation.navigate('FreeAgents', {leagueId, teamId: team.id})}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}

function InviteOptions({team}: {team: Team}) {
  const {isCaptain} = useTeamRole(team);
  if (!team.joinCode) {
    return <EmptyState icon={lockOutline} title={`Only players on ${team.name} can invite`} />;
  }
  return (
    <ScrollBody>
      {team.members.length >= team.rosterMax && (
        <Notice
          tone="warning"
          message="The roster is full. Nobody can join until someone leaves."
        />
      )}
      {isCaptain && <CaptainOptions team={team} />}
      <TeamLinkSection teamName={team.name} joinCode={team.joinCode} />
    </ScrollBody>
  );
}

export default function InvitePlayersScene({route: {params}}: StaticScreenProps<{teamId: string}>) {
  const query = useGetTeamQuery(params);
  return (
    <Screen title="Invite players" subtitle={query.data?.name}>
      <QueryView query={query}>{team => <InviteOptions team={team} />}</QueryView>
    </Screen>
  );
}
