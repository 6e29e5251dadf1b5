import {useServices} from '../../managers/services';
import {shareLink} from './shareLink';

export interface TeamLinkProps {
  teamName: string;
  joinCode: string;
}

export function useTeamLink({teamName, joinCode}: TeamLinkProps) {
  const url = `${useServices().webAppUrl}/join/${joinCode}`;
  return {url, shareTeamLink: () => shareLink(`Join ${teamName} on Pinnie:`, url)};
}
