import type {CreateLeagueRequest, League} from '@pinnie/contract/leagues';
import {StackActions, useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {showSuccessToast} from '../../components/overlays/toasts';
import {useSchoolClock} from '../../components/scheduling/useSchoolClock';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {useCreateLeagueMutation, useGetLeagueQuery} from '../../repositories/leagues';
import {useListSportsQuery} from '../../repositories/sports';
import {LeagueForm} from './LeagueForm';
import {getNewLeagueValues} from './leagueFormValues';

function NewLeagueForm({source}: {source?: League}) {
  const navigation = useNavigation();
  const getSchoolTime = useSchoolClock();
  const [createLeague] = useCreateLeagueMutation();

  async function saveLeague(request: CreateLeagueRequest) {
    const {id, name} = await createLeague(request).unwrap();
    showSuccessToast(`Created ${name}.`);
    navigation.dispatch(StackActions.replace('ManageLeague', {leagueId: id}));
  }

  return (
    <QueryView query={useListSportsQuery()}>
      {sports => (
        <LeagueForm
          isNew
          sports={sports}
          initialValues={getNewLeagueValues(source, getSchoolTime())}
          onSubmit={saveLeague}
        />
      )}
    </QueryView>
  );
}

function CopiedLeagueForm({sourceLeagueId}: {sourceLeagueId: string}) {
  return (
    <QueryView query={useGetLeagueQuery(sourceLeagueId)} waitsForRefresh>
      {source => <NewLeagueForm source={source} />}
    </QueryView>
  );
}

export default function CreateLeagueScene({
  route: {params},
}: StaticScreenProps<{sourceLeagueId?: string} | undefined>) {
  return (
    <Screen kind="form" title="New league or tournament">
      {params?.sourceLeagueId ? (
        <CopiedLeagueForm sourceLeagueId={params.sourceLeagueId} />
      ) : (
        <NewLeagueForm />
      )}
    </Screen>
  );
}
