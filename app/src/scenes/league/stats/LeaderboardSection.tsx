import medalOutline from '@iconify-icons/mdi/medal-outline';
import type {Leaderboard} from '@pinnie/contract/stats';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Avatar} from '../../../components/Avatar';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Section} from '../../../components/Section';
import {formatFigure, type StatMeasure} from '../../../components/stats/statText';
import {StatTable} from '../../../components/StatTable';
import {capitalizeFirst} from '../../../utils/text';

const COLLAPSED_ROW_COUNT = 3;

interface LeaderboardSectionProps {
  leaderboard: Leaderboard;
  measure: StatMeasure;
}

export function LeaderboardSection({leaderboard, measure}: LeaderboardSectionProps) {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const leaders = leaderboard[measure];
  const toggleLabel = `Top ${isExpanded ? COLLAPSED_ROW_COUNT : leaders.length}`;

  const rows = leaders.map(({userId, displayName, photoUrl, ...leader}) => ({
    key: userId,
    rank: leader.rank,
    name: displayName,
    caption: leader.teamName,
    leading: <Avatar userId={userId} name={displayName} photoUrl={photoUrl} size={32} />,
    values: [leader.gamesPlayed, formatFigure(leader, measure)],
    onPress: () => navigation.navigate('Player', {userId}),
  }));

  return (
    <Section
      title={capitalizeFirst(leaderboard.key)}
      icon={medalOutline}
      action={
        leaders.length > COLLAPSED_ROW_COUNT && (
          <Button
            label={toggleLabel}
            aria-label={`${toggleLabel} in ${leaderboard.key}`}
            variant="link"
            size="small"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )
      }>
      <Card>
        <StatTable
          nameHeading="Player"
          headings={['Games', measure === 'total' ? 'Total' : 'Average']}
          emphasizedIndex={1}
          rows={isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)}
        />
      </Card>
    </Section>
  );
}
