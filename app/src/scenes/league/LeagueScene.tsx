import type {League} from '@pinnie/contract/leagues';
import {formatCount} from '@pinnie/contract/wording';
import {CommonActions, useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {createLazyComponent} from '../../components/screen/createLazyComponent';
import {LazyBoundary} from '../../components/screen/LazyBoundary';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {TabStrip} from '../../components/TabStrip';
import {useGetLeagueQuery} from '../../repositories/leagues';
import {joinCaption} from '../../utils/text';
import {AnnouncementsTab} from './announcements/AnnouncementsTab';
import {LeagueMenu} from './LeagueMenu';
import {ScheduleTab} from './ScheduleTab';
import {StandingsTab} from './standings/StandingsTab';
import {StatsTab} from './stats/StatsTab';
import {JoinLeagueFooter} from './teams/JoinLeagueFooter';
import {TeamsTab} from './teams/TeamsTab';

const TABS = [
  {value: 'schedule', label: 'Schedule', Content: ScheduleTab},
  {value: 'standings', label: 'Standings', Content: StandingsTab},
  // The gesture and animation libraries are large, and only the bracket needs them.
  {
    value: 'bracket',
    label: 'Bracket',
    Content: createLazyComponent(() => import('./bracket/BracketTab')),
  },
  {value: 'teams', label: 'Teams', Content: TeamsTab},
  {value: 'stats', label: 'Stats', Content: StatsTab},
  {value: 'announcements', label: 'Announcements', Content: AnnouncementsTab},
] as const;

type LeagueTab = (typeof TABS)[number]['value'];

function listTabs({type}: League) {
  return TABS.filter(tab => tab.value !== (type === 'league' ? 'bracket' : 'standings'));
}

function getDefaultTab({type, status}: League): LeagueTab {
  if (status === 'draft' || status === 'registration') {
    return 'teams';
  }
  if (type === 'tournament') {
    return 'bracket';
  }
  return status === 'completed' ? 'standings' : 'schedule';
}

function getActiveTab(league: League, requestedTab = getDefaultTab(league)) {
  return listTabs(league).find(tab => tab.value === requestedTab) ?? TABS[0];
}

export default function LeagueScene({
  route: {params},
}: StaticScreenProps<{leagueId: string; tab?: LeagueTab}>) {
  const navigation = useNavigation();
  const query = useGetLeagueQuery(params.leagueId);
  const {data} = query;
  return (
    <Screen
      title={data?.name ?? 'League'}
      subtitle={data && joinCaption(data.season, formatCount(data.teamCount, 'team'))}
      actions={data && <LeagueMenu league={data} />}
      headerContent={
        data && (
          <TabStrip
            label="League sections"
            choices={listTabs(data)}
            value={getActiveTab(data, params.tab).value}
            onChange={tab => navigation.dispatch(CommonActions.setParams({tab}))}
          />
        )
      }>
      <QueryView query={query}>
        {league => {
          const {value, Content} = getActiveTab(league, params.tab);
          return (
            <>
              <LazyBoundary key={value}>
                <Content league={league} />
              </LazyBoundary>
              <JoinLeagueFooter league={league} />
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
