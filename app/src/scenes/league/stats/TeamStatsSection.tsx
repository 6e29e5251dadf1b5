import type {TeamStats} from '@pinnie/contract/stats';
import {formatCount} from '@pinnie/contract/wording';
import {useNavigation} from '@react-navigation/native';
import {orderBy} from 'es-toolkit/array/orderBy';
import {Card} from '../../../components/Card';
import {Crest} from '../../../components/Crest';
import type {IconSource} from '../../../components/Icon';
import {Section} from '../../../components/Section';
import {formatFigure, type StatMeasure} from '../../../components/stats/statText';
import {StatTable} from '../../../components/StatTable';
import {capitalizeFirst} from '../../../utils/text';

interface TeamStatsSectionProps {
  leagueId: string;
  title: string;
  icon: IconSource;
  /** Each entry of `stats` is a column. Rows are sorted by the first, descending. */
  teams: Pick<TeamStats, 'teamId' | 'teamName' | 'gamesPlayed' | 'stats'>[];
  measure: StatMeasure;
}

export function TeamStatsSection({leagueId, title, icon, teams, measure}: TeamStatsSectionProps) {
  const navigation = useNavigation();
  const rows = orderBy(teams, [team => team.stats[0]?.[measure]], ['desc']).map(
    ({teamId, teamName, gamesPlayed, stats}) => ({
      key: teamId,
      name: teamName,
      caption: formatCount(gamesPlayed, 'game'),
      leading: <Crest teamId={teamId} name={teamName} size={32} />,
      values: stats.map(figure => formatFigure(figure, measure)),
      onPress: () => navigation.navigate('Team', {teamId, leagueId}),
    }),
  );
  const headings = teams[0]?.stats.map(({key}) => capitalizeFirst(key)) ?? [];
  return (
    <Section title={title} icon={icon}>
      <Card>
        <StatTable nameHeading="Team" headings={headings} rows={rows} />
      </Card>
    </Section>
  );
}
