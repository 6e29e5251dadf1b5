import type {TeamScoring} from '@pinnie/contract/stats';
import {BarChart} from 'react-native-chart-kit/v2';
import {usePalette} from '../../styles/theme';
import {FONTS} from '../../styles/typography';
import {getInitials} from '../../utils/text';

// Leaves space for the value label above the tallest bar.
const Y_DOMAIN_FACTOR = 1.2;

interface ScoringChartProps {
  games: TeamScoring['games'];
  width: number;
  height: number;
}

export default function ScoringChart({games, width, height}: ScoringChartProps) {
  const palette = usePalette();
  const highestScore = Math.max(1, ...games.flatMap(game => [game.scored, game.conceded]));
  return (
    <BarChart
      data={games}
      xKey="gameId"
      series={[
        {yKey: 'scored', color: palette.primary},
        {yKey: 'conceded', color: palette.accent},
      ]}
      width={width}
      height={height}
      yDomain={[0, highestScore * Y_DOMAIN_FACTOR]}
      showHorizontalGridLines={false}
      barRadius={3}
      legend={false}
      showYAxisLabels={false}
      showValuesOnTopOfBars
      labelStrategy="show"
      formatXLabel={(_gameId, index) => getInitials(games[index]?.opponentName ?? '')}
      theme={{
        background: palette.card,
        plotBackground: palette.card,
        axis: palette.line,
        text: palette.text,
        mutedText: palette.muted,
        typography: {fontFamily: FONTS.strong, axisLabelSize: 12},
      }}
    />
  );
}
