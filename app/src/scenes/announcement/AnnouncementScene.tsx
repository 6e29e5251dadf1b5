import type {Announcement} from '@pinnie/contract/announcements';
import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {Avatar} from '../../components/Avatar';
import {Card, Divider, ListCard} from '../../components/Card';
import {Column} from '../../components/Flex';
import {ListRow} from '../../components/ListRow';
import {ScrollBody} from '../../components/screen/Body';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {SportTile} from '../../components/SportTile';
import {Text} from '../../components/Text';
import {useAnnouncementOrListedCopy} from '../../repositories/announcements';
import {useCurrentUser} from '../../repositories/currentUser';
import {joinCaption} from '../../utils/text';
import {formatShortDay, formatTime} from '../../utils/time';
import {AnnouncementMenu} from './AnnouncementMenu';

function AnnouncementBody({announcement}: {announcement: Announcement}) {
  const navigation = useNavigation();
  const {leagueId, authorId, authorPhotoUrl, createdAt, editedAt} = announcement;
  const authorName = announcement.authorName || 'League admin';
  return (
    <ScrollBody>
      <Card>
        <Column>
          <Text role="heading" aria-level={2} variant="title" selectable>
            {announcement.title}
          </Text>
          <ListRow
            leading={<Avatar userId={authorId} name={authorName} photoUrl={authorPhotoUrl} />}
            title={authorName}
            caption={joinCaption(
              `${formatShortDay(createdAt)}, ${formatTime(createdAt)}`,
              editedAt && 'Edited',
            )}
          />
        </Column>
        <Divider />
        <Text selectable>{announcement.body}</Text>
      </Card>
      <ListCard>
        <ListRow
          leading={<SportTile icon={announcement.sportIcon} size={36} />}
          title={announcement.leagueName}
          caption="See all its announcements"
          onPress={() =>
            navigation.navigate('League', {leagueId, tab: 'announcements'}, {pop: true})
          }
        />
      </ListCard>
    </ScrollBody>
  );
}

export default function AnnouncementScene({
  route: {params},
}: StaticScreenProps<{announcementId: string}>) {
  const {isAdmin} = useCurrentUser();
  const query = useAnnouncementOrListedCopy(params.announcementId);
  const {data} = query;
  return (
    <Screen
      title="Announcement"
      subtitle={data?.leagueName}
      actions={isAdmin && data && <AnnouncementMenu announcementId={data.id} />}>
      <QueryView query={query}>
        {announcement => <AnnouncementBody announcement={announcement} />}
      </QueryView>
    </Screen>
  );
}
