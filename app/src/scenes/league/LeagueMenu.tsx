import type {League} from '@pinnie/contract/leagues';
import {compact} from 'es-toolkit/array/compact';
import {listLeagueScreens, useLeagueScreenAction} from '../../components/leagues/leagueScreens';
import {useDeleteLeagueAction} from '../../components/leagues/useDeleteLeagueAction';
import {useLinkedLeagueActions} from '../../components/leagues/useLinkedLeagueActions';
import {MenuButton} from '../../components/overlays/MenuButton';
import {useCurrentUser} from '../../repositories/currentUser';

export function LeagueMenu({league}: {league: League}) {
  const {isAdmin} = useCurrentUser();
  const buildAction = useLeagueScreenAction(league);
  const linkedLeagueActions = useLinkedLeagueActions(league, 'League');
  const deleteAction = useDeleteLeagueAction(league);
  const adminActions = compact([
    buildAction('ManageLeague'),
    ...listLeagueScreens(league).map(buildAction),
    deleteAction,
  ]);
  return (
    <MenuButton
      title={league.name}
      actions={isAdmin ? [...linkedLeagueActions, ...adminActions] : linkedLeagueActions}
    />
  );
}
