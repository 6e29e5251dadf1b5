import shuffleVariant from '@iconify-icons/mdi/shuffle-variant';
import {seedBracketSchema, type Bracket, type EligibleTeam} from '@pinnie/contract/brackets';
import {formatCount} from '@pinnie/contract/wording';
import {intersection} from 'es-toolkit/array/intersection';
import {shuffle} from 'es-toolkit/array/shuffle';
import {union} from 'es-toolkit/array/union';
import {isEqual} from 'es-toolkit/predicate/isEqual';
import {useEffect} from 'react';
import {Button} from '../../components/Button';
import {Form} from '../../components/forms/Form';
import {useForm} from '../../components/forms/useForm';
import {useConfirm} from '../../components/overlays/ConfirmProvider';
import {showSuccessToast} from '../../components/overlays/toasts';
import {PendingTeamsNotice} from '../../components/scheduling/PendingTeamsNotice';
import {SeedingField} from '../../components/scheduling/SeedingField';
import {useSeedBracketMutation} from '../../repositories/seeding';

interface SeedBracketFormProps {
  leagueId: string;
  bracket: Bracket;
  teams: EligibleTeam[];
  onSeeded(): void;
}

/** Lists the ids of `teams` in the order of `seededTeamIds`, with unseeded teams last. */
function orderTeamIds(teams: EligibleTeam[], seededTeamIds: string[]): string[] {
  const teamIds = teams.map(team => team.teamId);
  return union(intersection(seededTeamIds, teamIds), teamIds);
}

export function SeedBracketForm({leagueId, bracket, teams, onSeeded}: SeedBracketFormProps) {
  const confirm = useConfirm();
  const [seedBracket] = useSeedBracketMutation();
  const timedGameCount = bracket.games.filter(game => game.startsAt ?? game.venue).length;

  const confirmReseeding = () =>
    confirm({
      title: 'Seed the bracket again?',
      message: `The bracket is drawn again, so ${formatCount(timedGameCount, 'game will lose its time and venue', 'games will lose their times and venues')}.`,
      confirmLabel: 'Replace bracket',
      isDestructive: true,
    });

  const form = useForm({
    schema: seedBracketSchema,
    initialValues: {teamIds: orderTeamIds(teams, bracket.seededTeamIds)},
    async onSubmit({teamIds}) {
      const losesTimes = timedGameCount > 0 && !isEqual(teamIds, bracket.seededTeamIds);
      if (!losesTimes || (await confirmReseeding())) {
        await seedBracket({leagueId, teamIds}).unwrap();
        showSuccessToast('Published the bracket.');
        onSeeded();
      }
    },
  });

  // A team can be approved or withdrawn while the form is open.
  const {setValues} = form;
  useEffect(() => {
    void setValues(values => ({teamIds: orderTeamIds(teams, values.teamIds)}));
  }, [teams, setValues]);

  return (
    <Form form={form} submitLabel="Publish bracket">
      <PendingTeamsNotice leagueId={leagueId} />
      <SeedingField
        teams={teams}
        action={
          <Button
            label="Shuffle"
            icon={shuffleVariant}
            variant="secondary"
            size="small"
            onPress={() => setValues({teamIds: shuffle(form.values.teamIds)})}
          />
        }
      />
    </Form>
  );
}
