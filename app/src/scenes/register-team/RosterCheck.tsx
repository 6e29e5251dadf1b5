import checkCircleOutline from '@iconify-icons/mdi/check-circle-outline';
import type {League} from '@pinnie/contract/leagues';
import type {OwnTeam} from '@pinnie/contract/teams';
import {formatCount} from '@pinnie/contract/wording';
import {useNavigation} from '@react-navigation/native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {useSave} from '../../components/forms/useSave';
import {Notice} from '../../components/Notice';
import {RosterProgress} from '../../components/teams/RosterProgress';
import {Text} from '../../components/Text';
import {useUpdateTeamMutation} from '../../repositories/teams';

/** Compares the roster with the league's limits. A team below `rosterMin` can start forming here. */
export function RosterCheck({team, league}: {team: OwnTeam; league: League}) {
  const navigation = useNavigation();
  const [updateTeam] = useUpdateTeamMutation();
  const [startForming, isSaving] = useSave(async () => {
    await updateTeam({teamId: team.id, leagueId: league.id}).unwrap();
    navigation.navigate('InvitePlayers', {teamId: team.id});
  });

  if (team.memberCount > league.rosterMax) {
    const excess = formatCount(team.memberCount - league.rosterMax, 'player');
    return (
      <Notice tone="warning" message={`${team.name} has ${excess} too many for this league.`} />
    );
  }
  if (team.memberCount >= league.rosterMin) {
    return (
      <Notice
        tone="win"
        icon={checkCircleOutline}
        message="The roster is ready. A league admin approves each registration."
      />
    );
  }
  return (
    <Card>
      <RosterProgress memberCount={team.memberCount} rosterMin={league.rosterMin} />
      <Text variant="caption" color="muted">
        Invite friends or free agents. The league lists your team while you fill the roster.
      </Text>
      <Button
        writes
        label="Find players"
        variant="secondary"
        size="small"
        isBusy={isSaving}
        onPress={startForming}
      />
    </Card>
  );
}
