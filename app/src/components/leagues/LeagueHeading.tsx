import type {League} from '@pinnie/contract/leagues';
import {useIsNarrowWindow} from '../../styles/useIsNarrowWindow';
import {Badge} from '../Badge';
import {Column, Row} from '../Flex';
import {SportTile} from '../SportTile';
import {Text} from '../Text';
import {getLeagueBadge} from './leagueText';

/** The first row of a league's card: its sport, name and status. */
export function LeagueHeading({league, caption}: {league: League; caption: string}) {
  const isNarrow = useIsNarrowWindow();
  const badge = <Badge {...getLeagueBadge(league)} />;
  return (
    <Row gap={12}>
      <SportTile icon={league.sportIcon} />
      <Column grow gap={2}>
        <Text variant="subheading">{league.name}</Text>
        <Row gap={4}>
          <Text variant="caption" color="muted" grow>
            {caption}
          </Text>
          {isNarrow && badge}
        </Row>
      </Column>
      {!isNarrow && badge}
    </Row>
  );
}
