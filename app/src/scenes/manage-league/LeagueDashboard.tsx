import calendarRefreshOutline from '@iconify-icons/mdi/calendar-refresh-outline';
import contentCopy from '@iconify-icons/mdi/content-copy';
import eyeOutline from '@iconify-icons/mdi/eye-outline';
import type {League, LeagueProgress} from '@pinnie/contract/leagues';
import {useNavigation} from '@react-navigation/native';
import {compact} from 'es-toolkit/array/compact';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/Card';
import {listLeagueScreens, useLeagueScreenAction} from '../../components/leagues/leagueScreens';
import {useDeleteLeagueAction} from '../../components/leagues/useDeleteLeagueAction';
import {useLinkedLeagueActions} from '../../components/leagues/useLinkedLeagueActions';
import {ListRow} from '../../components/ListRow';
import type {MenuAction} from '../../components/overlays/menu';
import {ScrollBody} from '../../components/screen/Body';
import {Footer} from '../../components/screen/Footer';
import {getNextStep, type NextStep} from './getNextStep';
import {SeasonOverview} from './SeasonOverview';
import {listTransitions, useTransitionAction} from './transitions';

/** Picks the tab of the league's page that matters most at its stage. */
function getLeagueView({type, status}: League) {
  if (status === 'draft' || status === 'registration') {
    return {label: `See the ${type} page`, tab: 'teams'} as const;
  }
  if (type === 'tournament') {
    return {label: 'See the bracket', tab: 'bracket'} as const;
  }
  return status === 'active'
    ? ({label: 'See the schedule', tab: 'schedule'} as const)
    : ({label: 'See the final standings', tab: 'standings'} as const);
}

function ActionCard({actions}: {actions: MenuAction[]}) {
  return (
    <ListCard>
      {actions.map(({label, isDestructive, ...rowProps}) => (
        <ListRow
          key={label}
          title={label}
          titleColor={isDestructive ? 'danger' : 'text'}
          iconColor={isDestructive ? 'danger' : 'primary'}
          {...rowProps}
        />
      ))}
    </ListCard>
  );
}

export function LeagueDashboard({league, progress}: {league: League; progress: LeagueProgress}) {
  const navigation = useNavigation();
  const leagueId = league.id;
  const buildScreenAction = useLeagueScreenAction(league);
  const [buildTransitionAction, isSavingStatus] = useTransitionAction(leagueId);
  const linkedLeagueActions = useLinkedLeagueActions(league, 'ManageLeague');
  const deleteAction = useDeleteLeagueAction(league);

  const {label: viewLabel, tab} = getLeagueView(league);
  const viewAction: MenuAction = {
    label: viewLabel,
    icon: eyeOutline,
    onPress: () => navigation.navigate('League', {leagueId, tab}, {pop: true}),
  };
  const copyAction: MenuAction = {
    label: 'Copy for a new season',
    icon: contentCopy,
    writes: true,
    onPress: () => navigation.navigate('CreateLeague', {sourceLeagueId: leagueId}),
  };

  function buildStepAction({action}: NextStep): MenuAction {
    if (action === 'League') {
      return viewAction;
    }
    if (action === 'Makeups') {
      return {
        label: 'Schedule make-ups',
        icon: calendarRefreshOutline,
        onPress: () => navigation.navigate('Makeups'),
      };
    }
    return typeof action === 'string' ? buildScreenAction(action) : buildTransitionAction(action);
  }

  const nextStep = getNextStep(league, progress);
  const primaryAction = buildStepAction(nextStep);
  const isSecondary = (action: MenuAction) => action.label !== primaryAction.label;
  const screenActions = [
    viewAction,
    ...linkedLeagueActions,
    ...listLeagueScreens(league).map(buildScreenAction),
  ];
  const seasonActions = compact([
    ...listTransitions(league, progress).map(buildTransitionAction),
    copyAction,
    deleteAction,
  ]);

  return (
    <>
      <ScrollBody hero={<SeasonOverview league={league} progress={progress} nextStep={nextStep} />}>
        <ActionCard actions={screenActions.filter(isSecondary)} />
        <ActionCard actions={seasonActions.filter(isSecondary)} />
      </ScrollBody>
      <Footer>
        <Button
          label={primaryAction.label}
          writes={primaryAction.writes}
          isBusy={isSavingStatus}
          onPress={primaryAction.onPress}
        />
      </Footer>
    </>
  );
}
