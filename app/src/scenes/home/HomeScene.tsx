import {NoGamesState} from '../../components/games/NoGamesState';
import {PushPermissionPrompt} from '../../components/notifications/PushPermissionPrompt';
import {ScrollBody} from '../../components/screen/Body';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {useCurrentUser} from '../../repositories/currentUser';
import {useListOwnGamesQuery} from '../../repositories/games';
import {AnnouncementsSection} from './AnnouncementsSection';
import {ConsoleCard} from './ConsoleCard';
import {InboxButton} from './InboxButton';
import {InvitesSection} from './InvitesSection';
import {LatestResultsSection, UpcomingGamesSection} from './OwnGamesSections';
import {ToScoreSection} from './ToScoreSection';

export default function HomeScene() {
  const {displayName, schoolName, isAdmin, teamIds} = useCurrentUser();
  const [firstName] = displayName.split(' ');
  return (
    <Screen kind="tab" title={`Hi, ${firstName}`} subtitle={schoolName} actions={<InboxButton />}>
      <QueryView query={useListOwnGamesQuery(teamIds)}>
        {games => (
          <ScrollBody>
            {isAdmin && <ConsoleCard />}
            {isAdmin && <ToScoreSection />}
            {games.length > 0 && <UpcomingGamesSection games={games} />}
            {teamIds.length > 0 && <PushPermissionPrompt />}
            <InvitesSection />
            {games.length === 0 && <NoGamesState />}
            <LatestResultsSection games={games} />
            <AnnouncementsSection />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
