import chevronRight from '@iconify-icons/mdi/chevron-right';
import viewDashboardOutline from '@iconify-icons/mdi/view-dashboard-outline';
import {formatCount} from '@pinnie/contract/wording';
import {useNavigation} from '@react-navigation/native';
import {sumBy} from 'es-toolkit/math/sumBy';
import {Card} from '../../components/Card';
import {Column, Row} from '../../components/Flex';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {useAdminTasksQuery, type AdminTasks} from '../../repositories/adminTasks';
import {usePalette} from '../../styles/theme';
import {joinCaption} from '../../utils/text';

/** Returns an empty string when nothing waits. */
function summarizeTasks({leagues, unscoredGameCount, makeupCount}: AdminTasks): string {
  const pendingTeamCount = sumBy(leagues, league => league.pendingTeamCount);
  const emptiedTeamCount = sumBy(leagues, league => league.emptiedTeams.length);
  return joinCaption(
    pendingTeamCount > 0 && `${formatCount(pendingTeamCount, 'team')} to approve`,
    unscoredGameCount > 0 && `${formatCount(unscoredGameCount, 'game')} to score`,
    makeupCount > 0 && formatCount(makeupCount, 'make-up'),
    emptiedTeamCount > 0 && `${formatCount(emptiedTeamCount, 'team')} to withdraw`,
  );
}

export function ConsoleCard() {
  const navigation = useNavigation();
  const palette = usePalette();
  const {data: tasks} = useAdminTasksQuery();
  const summary = tasks && summarizeTasks(tasks);
  return (
    <Card
      style={{backgroundColor: palette.scoreboard}}
      onPress={() => navigation.navigate('Console')}>
      <Row gap={12}>
        <Icon source={viewDashboardOutline} size={28} color="accent" />
        <Column grow gap={2}>
          <Text variant="subheading" color="onFill">
            Admin console
          </Text>
          <Text variant="caption" color="onFillMuted">
            {summary || 'Leagues, schedules and announcements'}
          </Text>
        </Column>
        <Icon source={chevronRight} color="onFillMuted" />
      </Row>
    </Card>
  );
}
