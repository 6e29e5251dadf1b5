import {
  describeConflicts,
  isActiveEntry,
  isCompetingEntry,
  isRegistrationOpen,
} from '@pinnie/contract/leagueEntries';
import type {LeagueEntryDetails, Team} from '@pinnie/contract/teams';
import {formatCount} from '@pinnie/contract/wording';
import {useNavigation} from '@react-navigation/native';
import {Badge} from '../../components/Badge';
import {BrowseLeaguesButton} from '../../components/BrowseLeaguesButton';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Row} from '../../components/Flex';
import {useSave} from '../../components/forms/useSave';
import {Notice} from '../../components/Notice';
import {showSuccessToast} from '../../components/overlays/toasts';
import {getEntryBadge} from '../../components/teams/entryText';
import {RosterProgress} from '../../components/teams/RosterProgress';
import {useTeamRole} from '../../components/teams/useTeamRole';
import {Text} from '../../components/Text';
import {useRegisterTeamMutation} from '../../repositories/registrations';

function isUnresolvedEntry(entry: LeagueEntryDetails): boolean {
  const isRejected = entry.registrationStatus === 'rejected' && entry.leagueStatus !== 'completed';
  return isRejected || (isActiveEntry(entry) && !isCompetingEntry(entry));
}

function describeNextStep(entry: LeagueEntryDetails): string {
  const missingCount = entry.rosterMin - entry.memberCount;
  if (entry.registrationStatus === 'pending') {
    return "A league admin will review the roster. We'll tell you what they decide.";
  }
  if (entry.registrationWindow === 'closed') {
    return 'Registration is closed. Ask a league admin if you think this is a mistake.';
  }
  if (missingCount > 0) {
    return `The team can register with ${formatCount(missingCount, 'more player')}.`;
  }
  if (entry.registrationStatus === 'rejected') {
    return 'A captain can make changes and register again.';
  }
  return isRegistrationOpen(entry)
    ? "The roster is ready, but the team isn't registered yet."
    : 'The roster is ready for when registration opens.';
}

function NextStepButton({entry}: {entry: LeagueEntryDetails}) {
  const navigation = useNavigation();
  const {leagueId, teamId} = entry;
  const [registerTeam] = useRegisterTeamMutation();
  const [submitRegistration, isSaving] = useSave(async () => {
    await registerTeam({leagueId, teamId}).unwrap();
    showSuccessToast('Sent the registration.');
  });
  if (entry.memberCount < entry.rosterMin) {
    return (
      <Button
        label="Find free agents"
        variant="secondary"
        size="small"
        onPress={() => navigation.navigate('FreeAgents', {leagueId, teamId})}
      />
    );
  }
  const canRegister = entry.registrationStatus !== 'pending' && isRegistrationOpen(entry);
  return (
    canRegister && (
      <Button
        writes
        label="Register team"
        size="small"
        isBusy={isSaving}
        onPress={submitRegistration}
      />
    )
  );
}

/** Shows members each league that the team is forming for, pending in or rejected from. */
export function RegistrationCards({team}: {team: Team}) {
  const {isMember, isCaptain} = useTeamRole(team);
  const entries = isMember ? team.entries.filter(isUnresolvedEntry) : [];

  if (isCaptain && entries.length === 0 && !team.entries.some(isActiveEntry)) {
    return (
      <Card>
        <Text color="muted">Register for a league or a tournament to get games.</Text>
        <BrowseLeaguesButton variant="secondary" size="small" />
      </Card>
    );
  }
  return entries.map(entry => (
    <Card key={entry.leagueId}>
      <Row gap={8}>
        <Text variant="subheading" grow>
          {entry.leagueName}
        </Text>
        <Badge {...getEntryBadge(entry)} />
      </Row>
      {entry.rejectionReason !== null && <Notice tone="danger" message={entry.rejectionReason} />}
      {entry.conflicts.length > 0 && (
        <Notice tone="warning" message={describeConflicts(entry.conflicts)} />
      )}
      <Text variant="caption" color="muted">
        {describeNextStep(entry)}
      </Text>
      {entry.memberCount < entry.rosterMin && (
        <RosterProgress memberCount={entry.memberCount} rosterMin={entry.rosterMin} />
      )}
      {isCaptain && <NextStepButton entry={entry} />}
    </Card>
  ));
}
