import accountClockOutline from '@iconify-icons/mdi/account-clock-outline';
import emailOpenOutline from '@iconify-icons/mdi/email-open-outline';
import sendOutline from '@iconify-icons/mdi/send-outline';
import {useCurrentUser} from '../../repositories/currentUser';
import {useListJoinRequestsQuery} from '../../repositories/joinRequests';
import {ListCard} from '../Card';
import {Section} from '../Section';
import {JoinRequestRow} from './JoinRequestRow';

// `isCandidate`: the current user is the one who would join, rather than a captain of the team.
const SECTION_KINDS = {
  receivedInvites: {
    title: 'Invites',
    icon: emailOpenOutline,
    direction: 'invite',
    isCandidate: true,
  },
  receivedRequests: {
    title: 'Requests',
    icon: accountClockOutline,
    direction: 'request',
    isCandidate: false,
  },
  sentInvites: {title: 'Invited', icon: sendOutline, direction: 'invite', isCandidate: false},
  sentRequests: {
    title: 'You asked to join',
    icon: sendOutline,
    direction: 'request',
    isCandidate: true,
  },
};

interface JoinRequestSectionProps {
  kind: keyof typeof SECTION_KINDS;
  /** Limits the section to one team. */
  teamId?: string;
}

/** Lists the pending join requests of one kind. Renders nothing when there are none. */
export function JoinRequestSection({kind, teamId}: JoinRequestSectionProps) {
  const user = useCurrentUser();
  const {data: allRequests = []} = useListJoinRequestsQuery();
  const {title, icon, direction, isCandidate} = SECTION_KINDS[kind];
  const requests = allRequests
    .filter(request => request.direction === direction)
    .filter(request => (request.userId === user.id) === isCandidate)
    .filter(request => !teamId || request.teamId === teamId);
  return (
    requests.length > 0 && (
      <Section title={title} icon={icon}>
        <ListCard>
          {requests.map(request => (
            <JoinRequestRow key={request.id} request={request} showsTeamName={!teamId} />
          ))}
        </ListCard>
      </Section>
    )
  );
}
