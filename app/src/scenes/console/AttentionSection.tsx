import accountOffOutline from '@iconify-icons/mdi/account-off-outline';
import bellRingOutline from '@iconify-icons/mdi/bell-ring-outline';
import calendarRefreshOutline from '@iconify-icons/mdi/calendar-refresh-outline';
import checkCircleOutline from '@iconify-icons/mdi/check-circle-outline';
import clipboardCheckOutline from '@iconify-icons/mdi/clipboard-check-outline';
import whistleOutline from '@iconify-icons/mdi/whistle-outline';
import type {LeagueTasks} from '@pinnie/contract/leagues';
import {formatCount} from '@pinnie/contract/wording';
import {useNavigation} from '@react-navigation/native';
import {compact} from 'es-toolkit/array/compact';
import {useState} from 'react';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import type {AdminTasks} from '../../repositories/adminTasks';

const COLLAPSED_ROW_COUNT = 5;

function useTaskRows({leagues, unscoredGameCount, makeupCount}: AdminTasks) {
  const navigation = useNavigation();
  const openRegistrations = ({leagueId}: LeagueTasks) =>
    navigation.navigate('Registrations', {leagueId});

  const emptiedTeamRows = leagues.flatMap(league =>
    league.emptiedTeams.map(team => ({
      key: `${league.leagueId}/${team.id}`,
      icon: accountOffOutline,
      title: `${team.name} has no players left`,
      caption: `Withdraw it from ${league.leagueName}`,
      onPress: () => openRegistrations(league),
    })),
  );
  const registrationRows = leagues
    .filter(league => league.pendingTeamCount > 0)
    .map(league => ({
      key: league.leagueId,
      icon: clipboardCheckOutline,
      title: `${formatCount(league.pendingTeamCount, 'registration')} waiting`,
      caption: league.leagueName,
      onPress: () => openRegistrations(league),
    }));
  return compact([
    unscoredGameCount > 0 && {
      key: 'scores',
      icon: whistleOutline,
      title: `${formatCount(unscoredGameCount, 'game')} to score`,
      caption: 'Today and overdue',
      onPress: () => navigation.navigate('ToScore'),
    },
    makeupCount > 0 && {
      key: 'makeups',
      icon: calendarRefreshOutline,
      title: `${formatCount(makeupCount, 'make-up')} to schedule`,
      caption: 'Cancelled games',
      onPress: () => navigation.navigate('Makeups'),
    },
    ...emptiedTeamRows,
    ...registrationRows,
  ]);
}

export function AttentionSection({tasks}: {tasks: AdminTasks}) {
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = useTaskRows(tasks);
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Section
      title="Needs attention"
      icon={bellRingOutline}
      action={
        rows.length > COLLAPSED_ROW_COUNT && (
          <Button
            label={isExpanded ? 'See fewer' : `See all ${rows.length}`}
            variant="link"
            size="small"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )
      }>
      <ListCard>
        {visibleRows.map(({key, ...row}) => (
          <ListRow key={key} iconColor="warning" {...row} />
        ))}
        {rows.length === 0 && (
          <ListRow
            icon={checkCircleOutline}
            iconColor="win"
            title="All caught up"
            caption="No registration, score or make-up is waiting."
          />
        )}
      </ListCard>
    </Section>
  );
}
