import {NoGamesState} from '../../components/games/NoGamesState';
import {PushPermissionPrompt} from '../../components/notifications/PushPermissionPrompt';
import {ScrollBody} from '../../components/screen/Body';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {JoinRequestSection} from '../../components/teams/JoinRequestSection';
import {useCurrentUser} from '../../repositories/currentUser';
import {useListOwnGamesQuery} from '../../repositories/games';
import {joinCaption} from '../../utils/text';
import {AnnouncementsSection} from './AnnouncementsSection';
import {ConsoleCard} from './ConsoleCard';
import {InboxButton} from './InboxButton';
import {NoGamesSection} from './NoGamesSection';
import {LatestResultsSection, UpcomingGamesSection} from './OwnGamesSections';
import {ToScoreSection} from './ToScoreSection';

export default function HomeScene() {
  const {displayName, schoolName, currentSeason, isAdmin, teamIds} = useCurrentUser();
  const [firstName] = displayName.split(' ');
  return (
    <Screen
      kind="tab"
      title={`Hi, ${firstName}`}
      subtitle={joinCaption(schoolName, currentSeason)}
      actions={<InboxButton />}>
      <QueryView query={useListOwnGamesQuery(teamIds)}>
        {games => (
          <ScrollBody>
            {isAdmin && <ConsoleCard />}
            {isAdmin && <ToScoreSection />}
            {games.length > 0 && <UpcomingGamesSection games={games} />}
            {teamIds.length > 0 && <PushPermissionPrompt />}
            <JoinRequestSection kind="receivedInvites" />
            <JoinRequestSection kind="receivedRequests" />
            {games.length === 0 && (isAdmin ? <NoGamesSection /> : <NoGamesState />)}
            <LatestResultsSection games={games} />
            <AnnouncementsSection />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
