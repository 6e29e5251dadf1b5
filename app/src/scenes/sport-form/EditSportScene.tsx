import deleteOutline from '@iconify-icons/mdi/delete-outline';
import helpCircleOutline from '@iconify-icons/mdi/help-circle-outline';
import type {Sport} from '@pinnie/contract/sports';
import {formatCount} from '@pinnie/contract/wording';
import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {useConfirmedSave} from '../../components/forms/useConfirmedSave';
import {IconButton} from '../../components/IconButton';
import {showSuccessToast} from '../../components/overlays/toasts';
import {EmptyState} from '../../components/screen/EmptyState';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {
  useDeleteSportMutation,
  useListSportsQuery,
  useUpdateSportMutation,
} from '../../repositories/sports';
import {SportForm} from './SportForm';

function DeleteSportButton({sport}: {sport: Sport}) {
  const navigation = useNavigation();
  const [deleteSport] = useDeleteSportMutation();
  const [confirmDeletion] = useConfirmedSave(
    {
      title: `Delete ${sport.name}?`,
      message: 'No league plays it, so only its name, icon and list of stats are lost.',
      confirmLabel: 'Delete',
      isDestructive: true,
    },
    async () => {
      await deleteSport(sport.id).unwrap();
      showSuccessToast(`Deleted ${sport.name}.`);
      navigation.goBack();
    },
  );

  return <IconButton writes icon={deleteOutline} label="Delete sport" onPress={confirmDeletion} />;
}

export default function EditSportScene({route: {params}}: StaticScreenProps<{sportId: string}>) {
  const {sportId} = params;
  const query = useListSportsQuery(undefined, {refetchOnMountOrArgChange: true});
  const [updateSport] = useUpdateSportMutation();
  const sport = query.data?.find(({id}) => id === sportId);
  return (
    <Screen
      kind="form"
      title="Edit sport"
      subtitle={sport?.leagueCount ? `Played in ${formatCount(sport.leagueCount, 'league')}` : null}
      actions={sport?.leagueCount === 0 && <DeleteSportButton sport={sport} />}>
      <QueryView query={query} waitsForRefresh>
        {() =>
          sport ? (
            <SportForm
              initialValues={{name: sport.name, icon: sport.icon, statKeys: sport.statKeys}}
              submitLabel="Save changes"
              saveSport={request => updateSport({sportId, ...request}).unwrap()}
            />
          ) : (
            <EmptyState
              icon={helpCircleOutline}
              title="We couldn't find that sport"
              message="It may have been deleted."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
