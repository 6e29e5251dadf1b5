import type {CreateLeagueRequest, League} from '@pinnie/contract/leagues';
import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {useState} from 'react';
import {showSuccessToast} from '../../components/overlays/toasts';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {useGetLeagueQuery, useUpdateLeagueMutation} from '../../repositories/leagues';
import {useListSportsQuery} from '../../repositories/sports';
import {LeagueForm} from './LeagueForm';
import {getChangedFields, getStoredValues} from './leagueFormValues';

function EditLeagueForm({league}: {league: League}) {
  const navigation = useNavigation();
  const [updateLeague] = useUpdateLeagueMutation();
  // `league` follows other admins' saves, while changes are measured from the values at opening.
  const [initialValues] = useState(() => getStoredValues(league));

  async function saveChanges(request: CreateLeagueRequest) {
    const {name} = await updateLeague({
      leagueId: league.id,
      ...getChangedFields(request, initialValues),
    }).unwrap();
    showSuccessToast(`Saved ${name}.`);
    navigation.goBack();
  }

  return (
    <QueryView query={useListSportsQuery()}>
      {sports => (
        <LeagueForm sports={sports} initialValues={initialValues} onSubmit={saveChanges} />
      )}
    </QueryView>
  );
}

export default function EditLeagueScene({route: {params}}: StaticScreenProps<{leagueId: string}>) {
  const query = useGetLeagueQuery(params.leagueId, {refetchOnMountOrArgChange: true});
  return (
    <Screen kind="form" title={`Edit ${query.data?.type ?? 'league'}`} subtitle={query.data?.name}>
      <QueryView query={query} waitsForRefresh>
        {league => <EditLeagueForm league={league} />}
      </QueryView>
    </Screen>
  );
}
