import calendarRange from '@iconify-icons/mdi/calendar-range';
import type {League} from '@pinnie/contract/leagues';
import {joinCaption} from '../../utils/text';
import {Badge} from '../Badge';
import {Card} from '../Card';
import {Column, Row} from '../Flex';
import {Icon} from '../Icon';
import {ProgressBar} from '../ProgressBar';
import {SportTile} from '../SportTile';
import {Text} from '../Text';
import {describeRegistrationWindow, getLeagueBadge, LEAGUE_TYPE_LABELS} from './leagueText';

export function LeagueCard({league, onPress}: {league: League; onPress(): void}) {
  return (
    <Card onPress={onPress}>
      <Row gap={12}>
        <SportTile icon={league.sportIcon} />
        <Column grow>
          <Text variant="subheading">{league.name}</Text>
          <Text variant="caption" color="muted">
            {joinCaption(league.sport, LEAGUE_TYPE_LABELS[league.type])}
          </Text>
        </Column>
        <Badge {...getLeagueBadge(league)} />
      </Row>
      <Column gap={6}>
        <Row gap={6}>
          <Icon source={calendarRange} size={18} color="muted" />
          <Text variant="caption" color="muted" grow>
            {describeRegistrationWindow(league)}
          </Text>
          <Text variant="captionStrong">
            {league.teamCount} of {league.maxTeams} teams
          </Text>
        </Row>
        <ProgressBar fraction={league.teamCount / league.maxTeams} />
      </Column>
    </Card>
  );
}
