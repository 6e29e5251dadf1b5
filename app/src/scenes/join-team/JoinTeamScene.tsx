import {isActiveEntry} from '@pinnie/contract/leagueEntries';
import type {Team} from '@pinnie/contract/teams';
import {formatCount, formatList} from '@pinnie/contract/wording';
import {StackActions, useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {Button} from '../../components/Button';
import {Card, Divider} from '../../components/Card';
import {Crest} from '../../components/Crest';
import {Column, Row} from '../../components/Flex';
import {Notice} from '../../components/Notice';
import {ScrollBody} from '../../components/screen/Body';
import {Footer} from '../../components/screen/Footer';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {JoinButton} from '../../components/teams/JoinButton';
import {RosterSummary} from '../../components/teams/RosterSummary';
import {useJoinRequest} from '../../components/teams/useJoinRequest';
import {useTeamRole} from '../../components/teams/useTeamRole';
import {Text} from '../../components/Text';
import {useGetTeamByJoinCodeQuery} from '../../repositories/teams';
import {joinCaption} from '../../utils/text';

function JoinFooter({team, joinCode}: {team: Team; joinCode: string}) {
  const navigation = useNavigation();
  const {userId, isMember} = useTeamRole(team);
  const {pendingRequest} = useJoinRequest({teamId: team.id, userId});
  return isMember ? (
    <Footer>
      <Notice tone="win" message="You're on this team." />
      <Button
        label="Open team"
        onPress={() => navigation.dispatch(StackActions.replace('Team', {teamId: team.id}))}
      />
    </Footer>
  ) : (
    <Footer>
      {pendingRequest?.direction === 'request' && (
        <Notice message="Your request is waiting for the captain. We'll tell you the answer." />
      )}
      <JoinButton teamId={team.id} teamName={team.name} joinCode={joinCode} size="large" />
    </Footer>
  );
}

function TeamPreview({team}: {team: Team}) {
  const leagueNames = team.entries.filter(isActiveEntry).map(entry => entry.leagueName);
  return (
    <Card gap={16}>
      <Column gap={8}>
        <Row justify="center">
          <Crest teamId={team.id} name={team.name} size={88} />
        </Row>
        <Text variant="title" align="center">
          {team.name}
        </Text>
        <Text color="muted" align="center">
          {joinCaption(formatList(leagueNames), formatCount(team.members.length, 'player'))}
        </Text>
      </Column>
      <Divider />
      <RosterSummary members={team.members} />
    </Card>
  );
}

/** The destination of a team's shared link. */
export default function JoinTeamScene({route: {params}}: StaticScreenProps<{joinCode: string}>) {
  return (
    <Screen title="Join a team">
      <QueryView query={useGetTeamByJoinCodeQuery(params.joinCode)}>
        {team => (
          <>
            <ScrollBody>
              <TeamPreview team={team} />
            </ScrollBody>
            <JoinFooter team={team} joinCode={params.joinCode} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
