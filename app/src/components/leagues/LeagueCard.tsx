import calendarRange from '@iconify-icons/mdi/calendar-range';
import type {League} from '@pinnie/contract/leagues';
import {joinCaption} from '../../utils/text';
import {Card} from '../Card';
import {Column, Row} from '../Flex';
import {Icon} from '../Icon';
import {ProgressBar} from '../ProgressBar';
import {Text} from '../Text';
import {LeagueHeading} from './LeagueHeading';
import {describeRegistrationWindow, describeTeamCount, LEAGUE_TYPE_LABELS} from './leagueText';

export function LeagueCard({league, onPress}: {league: League; onPress(): void}) {
  return (
    <Card onPress={onPress}>
      <LeagueHeading
        league={league}
        caption={joinCaption(league.sport, LEAGUE_TYPE_LABELS[league.type])}
      />
      <Column gap={6}>
        <Row gap={6}>
          <Icon source={calendarRange} size={18} color="muted" />
          <Text variant="caption" color="muted" grow>
            {describeRegistrationWindow(league)}
          </Text>
          <Text variant="captionStrong">{describeTeamCount(league)}</Text>
        </Row>
        <ProgressBar fraction={league.teamCount / league.maxTeams} />
      </Column>
    </Card>
  );
}
