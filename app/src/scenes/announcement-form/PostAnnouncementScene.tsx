import type {CreateAnnouncementRequest} from '@pinnie/contract/announcements';
import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {showSuccessToast} from '../../components/overlays/toasts';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {usePostAnnouncementMutation} from '../../repositories/announcements';
import {useGetLeagueQuery} from '../../repositories/leagues';
import {AnnouncementForm} from './AnnouncementForm';

export default function PostAnnouncementScene({
  route: {params},
}: StaticScreenProps<{leagueId: string}>) {
  const {leagueId} = params;
  const navigation = useNavigation();
  const query = useGetLeagueQuery(leagueId);
  const [postAnnouncement] = usePostAnnouncementMutation();

  async function saveAnnouncement(request: CreateAnnouncementRequest) {
    await postAnnouncement({leagueId, ...request}).unwrap();
    showSuccessToast('Posted the announcement.');
    navigation.goBack();
  }

  return (
    <Screen kind="form" title="New announcement" subtitle={query.data?.name}>
      <QueryView query={query}>
        {({type, status}) => (
          <AnnouncementForm
            initialValues={{title: '', body: ''}}
            notice={
              status === 'draft'
                ? `Nobody is notified while this ${type} is a draft. Students can read it once registration opens.`
                : `This notifies the ${type}'s approved and pending teams, and its free agents.`
            }
            submitLabel="Post announcement"
            onSubmit={saveAnnouncement}
          />
        )}
      </QueryView>
    </Screen>
  );
}
