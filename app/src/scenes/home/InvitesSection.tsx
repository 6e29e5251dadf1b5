import {JoinRequestSection} from '../../components/teams/JoinRequestSection';

export function InvitesSection() {
  return (
    <>
      <JoinRequestSection kind="receivedInvites" />
      <JoinRequestSection kind="receivedRequests" />
    </>
  );
}
