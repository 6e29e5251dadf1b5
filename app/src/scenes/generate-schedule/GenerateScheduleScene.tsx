import type {League} from '@pinnie/contract/leagues';
import {roundRobinSchema} from '@pinnie/contract/scheduling';
import {formatCount} from '@pinnie/contract/wording';
import type {StaticScreenProps} from '@react-navigation/native';
import {useState} from 'react';
import {Form} from '../../components/forms/Form';
import {useForm} from '../../components/forms/useForm';
import {PendingTeamsNotice} from '../../components/scheduling/PendingTeamsNotice';
import {TooFewTeamsState} from '../../components/scheduling/TooFewTeamsState';
import {useSchoolClock} from '../../components/scheduling/useSchoolClock';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {useGetLeagueQuery} from '../../repositories/leagues';
import {useLazyPreviewScheduleQuery, type ScheduleRequest} from '../../repositories/scheduling';
import {joinCaption} from '../../utils/text';
import {PlanFields} from './PlanFields';
import {getInitialPlan} from './planFormValues';
import {PlanPreview} from './PlanPreview';

/** The plan's form, then its preview. The form's values outlive the preview, for another attempt. */
function PlanSteps({league}: {league: League}) {
  const getSchoolTime = useSchoolClock();
  const [loadPreview, {data: preview}] = useLazyPreviewScheduleQuery();
  const [previewedRequest, setPreviewedRequest] = useState<ScheduleRequest | null>(null);
  const form = useForm({
    schema: roundRobinSchema,
    initialValues: getInitialPlan(league, getSchoolTime()),
    async onSubmit(plan) {
      const request = {leagueId: league.id, leagueType: league.type, plan};
      await loadPreview(request).unwrap();
      setPreviewedRequest(request);
    },
  });

  return previewedRequest && preview ? (
    <PlanPreview
      request={previewedRequest}
      preview={preview}
      onEdit={() => setPreviewedRequest(null)}
    />
  ) : (
    <Form form={form} submitLabel="Preview schedule">
      <PendingTeamsNotice leagueId={league.id} />
      <PlanFields leagueType={league.type} />
    </Form>
  );
}

/** Generates a league's round robin, or the times and venues of a tournament's bracket. */
export default function GenerateScheduleScene({
  route: {params},
}: StaticScreenProps<{leagueId: string}>) {
  const query = useGetLeagueQuery(params.leagueId);
  const {data} = query;
  return (
    <Screen
      kind="form"
      title={data?.type === 'tournament' ? 'Set times and venues' : 'Generate schedule'}
      subtitle={data && joinCaption(data.name, formatCount(data.teamCount, 'team'))}>
      <QueryView query={query} waitsForRefresh>
        {league =>
          league.teamCount < 2 ? (
            <TooFewTeamsState leagueId={league.id} />
          ) : (
            <PlanSteps league={league} />
          )
        }
      </QueryView>
    </Screen>
  );
}
