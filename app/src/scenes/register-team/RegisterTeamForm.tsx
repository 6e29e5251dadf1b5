import {isRegistered} from '@pinnie/contract/leagueEntries';
import type {League} from '@pinnie/contract/leagues';
import {createTeamSchema, teamNameSchema, type OwnTeam} from '@pinnie/contract/teams';
import {StackActions, useNavigation} from '@react-navigation/native';
import {string} from 'yup';
import {Form} from '../../components/forms/Form';
import {useForm} from '../../components/forms/useForm';
import {Notice} from '../../components/Notice';
import {showSuccessToast} from '../../components/overlays/toasts';
import {NEW_TEAM_VALUES, TeamFields} from '../../components/teams/TeamFields';
import {useRegisterTeamMutation} from '../../repositories/registrations';
import {useCreateTeamMutation} from '../../repositories/teams';
import {RosterCheck} from './RosterCheck';
import {TeamPicker} from './TeamPicker';

// A null `teamId` selects a new team, and only then is `name` validated.
const formSchema = createTeamSchema.shape({
  teamId: string().nullable().defined(),
  name: string()
    .defined()
    .when('teamId', {is: null, then: () => teamNameSchema}),
});

const findEntry = (team: OwnTeam, league: League) =>
  team.entries.find(entry => entry.leagueId === league.id);

function canRegister(team: OwnTeam, league: League): boolean {
  const entry = findEntry(team, league);
  return team.role === 'captain' && !(entry && isRegistered(entry));
}

export function RegisterTeamForm({league, ownTeams}: {league: League; ownTeams: OwnTeam[]}) {
  const navigation = useNavigation();
  const [createTeam] = useCreateTeamMutation();
  const [registerTeam] = useRegisterTeamMutation();
  const leagueId = league.id;
  const teams = ownTeams.filter(team => canRegister(team, league));
  const initialTeam = teams.find(team => findEntry(team, league)) ?? teams[0];
  const needsTeammates = league.rosterMin > 1;

  const form = useForm({
    schema: formSchema,
    initialValues: {...NEW_TEAM_VALUES, teamId: initialTeam?.id ?? null},
    async onSubmit({teamId: selectedTeamId, ...newTeamFields}, {resetForm}) {
      let teamId = selectedTeamId;
      if (teamId === null) {
        teamId = (await createTeam({...newTeamFields, leagueId}).unwrap()).id;
        if (needsTeammates) {
          navigation.dispatch(StackActions.replace('Team', {teamId, leagueId}));
          return;
        }
        // If registration fails, a retry must use this team instead of creating another.
        resetForm({values: {...NEW_TEAM_VALUES, teamId}, isSubmitting: true});
      }
      await registerTeam({leagueId, teamId}).unwrap();
      showSuccessToast('Sent the registration.');
      navigation.dispatch(StackActions.popTo('League', {leagueId, tab: 'teams'}));
    },
  });
  const selectedTeam = teams.find(team => team.id === form.values.teamId);
  const isNewTeam = form.values.teamId === null;

  // A reset also clears the errors and the refusal of the previous selection.
  function selectTeam(teamId: string | null) {
    form.resetForm({values: {...form.values, teamId}});
  }

  return (
    <Form form={form} submitLabel={isNewTeam && needsTeammates ? 'Create team' : 'Register'}>
      {teams.length > 0 && (
        <TeamPicker teams={teams} value={form.values.teamId} onChange={selectTeam} />
      )}
      {selectedTeam && <RosterCheck team={selectedTeam} league={league} />}
      {isNewTeam && <TeamFields />}
      {isNewTeam && needsTeammates && (
        <Notice
          message={`A team needs ${league.rosterMin} players to register. Create yours, invite teammates, then register from its page.`}
        />
      )}
    </Form>
  );
}
