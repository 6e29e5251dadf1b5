import {useGetStandingsQuery} from '../../repositories/standings';
import {formatRecord} from '../../utils/standingsText';
import {joinCaption} from '../../utils/text';
import {Card} from '../Card';
import {Column, Row} from '../Flex';
import {FormGuide} from '../standings/FormGuide';
import {Text} from '../Text';
import {WinRing} from './WinRing';

/** Shows the team's row of the standings, forfeits included. Renders nothing before its first result. */
export function TeamRecordCard({teamId, leagueId}: {teamId: string; leagueId: string}) {
  const standing = useGetStandingsQuery(leagueId).currentData?.find(row => row.teamId === teamId);
  if (!standing || standing.gp === 0) {
    return null;
  }
  const {gp, w, l, t, pf, pa, form} = standing;
  return (
    <Card>
      <Row gap={16}>
        <WinRing winRatio={w / gp} />
        <Column grow gap={8}>
          <Column
            accessible
            role="group"
            aria-label={`${w} won, ${l} lost, ${t} tied, ${pf} scored, ${pa} conceded`}>
            <Text variant="numeralLarge">{formatRecord(standing)}</Text>
            <Text variant="caption" color="muted">
              {joinCaption(`${pf} scored`, `${pa} conceded`)}
            </Text>
          </Column>
          <FormGuide results={form} />
        </Column>
      </Row>
    </Card>
  );
}
