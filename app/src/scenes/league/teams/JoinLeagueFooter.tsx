import {isRegistered} from '@pinnie/contract/leagueEntries';
import type {League} from '@pinnie/contract/leagues';
import type {LeagueEntry} from '@pinnie/contract/teams';
import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {Button, type ButtonProps} from '../../../components/Button';
import {Row} from '../../../components/Flex';
import {Footer} from '../../../components/screen/Footer';
import {describeEntrySize, getRegistrationRefusal} from '../../../components/teams/entryText';
import {useOwnEntries} from '../../../components/teams/useOwnEntries';
import {Text} from '../../../components/Text';
import {useCurrentUser} from '../../../repositories/currentUser';
import {useListFreeAgentPostsQuery} from '../../../repositories/freeAgents';

function FooterButton(props: ButtonProps) {
  return <Button size="small" variant="secondary" style={styles.button} {...props} />;
}

function FreeAgentButton({leagueId}: {leagueId: string}) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const hasPost = useListFreeAgentPostsQuery(leagueId).data?.some(post => post.userId === user.id);
  return (
    <FooterButton
      writes
      label={hasPost ? 'Edit your post' : 'Post as free agent'}
      onPress={() => navigation.navigate('FreeAgentPost', {leagueId})}
    />
  );
}

function describeStatus(ownEntry: LeagueEntry | undefined, refusal: string | null): string | null {
  if (!ownEntry) {
    return refusal;
  }
  if (isRegistered(ownEntry)) {
    return `${ownEntry.teamName} is waiting for approval.`;
  }
  return refusal ?? `${ownEntry.teamName} isn't registered yet (${describeEntrySize(ownEntry)}).`;
}

function RegistrationFooter({league}: {league: League}) {
  const navigation = useNavigation();
  const leagueId = league.id;
  const {entries, approvedEntry, isLoaded} = useOwnEntries([leagueId]);
  if (!isLoaded || approvedEntry) {
    return null;
  }
  const ownEntry = entries.find(isRegistered) ?? entries[0];
  const refusal = getRegistrationRefusal(league);
  const statusText = describeStatus(ownEntry, refusal);
  const showsRegisterButton = !ownEntry || (ownEntry.role === 'captain' && !isRegistered(ownEntry));
  return (
    <Footer>
      {statusText !== null && (
        <Text variant="caption" color="muted" align="center">
          {statusText}
        </Text>
      )}
      <Row wrap gap={8}>
        {ownEntry ? (
          <FooterButton
            label="View team"
            onPress={() => navigation.navigate('Team', {teamId: ownEntry.teamId, leagueId})}
          />
        ) : (
          <FreeAgentButton leagueId={leagueId} />
        )}
        {showsRegisterButton && (
          <FooterButton
            writes
            label="Register team"
            variant="primary"
            disabled={refusal !== null}
            onPress={() => navigation.navigate('RegisterTeam', {leagueId})}
          />
        )}
      </Row>
    </Footer>
  );
}

/** Renders only before the season, and only for a user without an approved team in the league. */
export function JoinLeagueFooter({league}: {league: League}) {
  return league.status === 'registration' && <RegistrationFooter league={league} />;
}

const styles = StyleSheet.create({button: {flexGrow: 1}});
