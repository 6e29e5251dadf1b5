import chartBar from '@iconify-icons/mdi/chart-bar';
import squareRounded from '@iconify-icons/mdi/square-rounded';
import type {StatFigure, TeamScoring} from '@pinnie/contract/stats';
import {useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {StyleSheet, View} from 'react-native';
import {useGetTeamScoringQuery} from '../../repositories/stats';
import type {ColorName} from '../../styles/palette';
import {Card} from '../Card';
import {Column, Row} from '../Flex';
import {Icon} from '../Icon';
import {createLazyComponent} from '../screen/createLazyComponent';
import {Section} from '../Section';
import {Text} from '../Text';
import {formatFigure} from './statText';

// The chart library is large, and only this section needs it.
const ScoringChart = createLazyComponent(
  () => import('./ScoringChart'),
  () => null,
);

const CHART_HEIGHT = 168;
const MIN_GAME_WIDTH = 44;
const MIN_CHARTED_GAME_COUNT = 5;

interface SeriesAverageProps {
  label: string;
  color: ColorName;
  figure: StatFigure;
}

function SeriesAverage({label, color, figure}: SeriesAverageProps) {
  return (
    <Column accessible grow>
      <Row gap={6}>
        <Icon source={squareRounded} size={16} color={color} />
        <Text variant="numeral">{formatFigure(figure, 'perGame')}</Text>
      </Row>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Column>
  );
}

/** Charts as many of the latest games as fit. The text alternative shows if the chart fails to load. */
function LatestGamesChart({games}: Pick<TeamScoring, 'games'>) {
  const [width, setWidth] = useState(0);
  const gameCount = Math.max(MIN_CHARTED_GAME_COUNT, Math.floor(width / MIN_GAME_WIDTH));
  const chartedGames = games.slice(-gameCount);
  const description = chartedGames
    .map(({scored, conceded, opponentName}) => `${scored}–${conceded} against ${opponentName}`)
    .join(', ');
  return (
    <ErrorBoundary fallback={<Text color="muted">{description}</Text>}>
      <View
        accessible
        role="img"
        aria-label={`Scores by game: ${description}`}
        onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
        <View aria-hidden style={styles.chart}>
          {width > 0 && <ScoringChart games={chartedGames} width={width} height={CHART_HEIGHT} />}
        </View>
      </View>
      <Text variant="small" color="muted" align="center">
        {games.length > gameCount ? `Last ${gameCount} games` : 'Games'} by opponent, oldest first
      </Text>
    </ErrorBoundary>
  );
}

/** Renders nothing until the team has a final game in the league. */
export function TeamScoringSection({teamId, leagueId}: {teamId: string; leagueId: string}) {
  const scoring = useGetTeamScoringQuery({leagueId, teamId}).currentData;
  if (!scoring || scoring.gamesPlayed === 0) {
    return null;
  }
  return (
    <Section title="Scoring" icon={chartBar}>
      <Card gap={4}>
        <Row gap={12} align="flex-start">
          <SeriesAverage label="Scored a game" color="primary" figure={scoring.scored} />
          <SeriesAverage label="Conceded a game" color="accent" figure={scoring.conceded} />
        </Row>
        <LatestGamesChart games={scoring.games} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({chart: {height: CHART_HEIGHT}});
