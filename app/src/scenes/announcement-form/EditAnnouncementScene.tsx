import type {UpdateAnnouncementRequest} from '@pinnie/contract/announcements';
import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {showSuccessToast} from '../../components/overlays/toasts';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {
  useGetAnnouncementQuery,
  useUpdateAnnouncementMutation,
} from '../../repositories/announcements';
import {AnnouncementForm} from './AnnouncementForm';

export default function EditAnnouncementScene({
  route: {params},
}: StaticScreenProps<{announcementId: string}>) {
  const {announcementId} = params;
  const navigation = useNavigation();
  const query = useGetAnnouncementQuery(announcementId, {refetchOnMountOrArgChange: true});
  const [updateAnnouncement] = useUpdateAnnouncementMutation();

  async function saveChanges(request: UpdateAnnouncementRequest) {
    await updateAnnouncement({announcementId, ...request}).unwrap();
    showSuccessToast('Saved the announcement.');
    navigation.goBack();
  }

  return (
    <Screen kind="form" title="Edit announcement" subtitle={query.data?.leagueName}>
      <QueryView query={query} waitsForRefresh>
        {({title, body}) => (
          <AnnouncementForm
            initialValues={{title, body}}
            notice="Nobody is notified of an edit. If plans changed, post a new announcement."
            submitLabel="Save changes"
            onSubmit={saveChanges}
          />
        )}
      </QueryView>
    </Screen>
  );
}
