import chartBoxOutline from '@iconify-icons/mdi/chart-box-outline';
import type {Game} from '@pinnie/contract/games';
import {useNavigation} from '@react-navigation/native';
import {orderBy} from 'es-toolkit/array/orderBy';
import {useState} from 'react';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {SideSwitch} from '../../components/games/SideSwitch';
import {Section} from '../../components/Section';
import {StatTable} from '../../components/StatTable';
import {Text} from '../../components/Text';
import {useGetBoxScoreQuery} from '../../repositories/results';
import {capitalizeFirst} from '../../utils/text';

export function BoxScoreSection({game}: {game: Game}) {
  const navigation = useNavigation();
  const [teamId, setTeamId] = useState(game.homeTeamId);
  const {statKeys = [], players = []} = useGetBoxScoreQuery(game.id).data ?? {};
  const playersWithStats = players.filter(player => Object.keys(player.stats).length > 0);
  if (playersWithStats.length === 0) {
    return null;
  }

  const rows = playersWithStats
    .filter(player => player.teamId === teamId)
    .map(({userId, displayName, photoUrl, stats}) => {
      const name = displayName ?? 'Former player';
      return {
        key: userId ?? name,
        name,
        leading: <Avatar userId={userId} name={name} photoUrl={photoUrl} size={30} />,
        values: statKeys.map(key => stats[key] ?? 0),
        onPress: userId ? () => navigation.navigate('Player', {userId}) : undefined,
      };
    });

  return (
    <Section title="Box score" icon={chartBoxOutline}>
      <Card>
        <SideSwitch game={game} teamId={teamId} onChange={setTeamId} />
        {rows.length > 0 ? (
          <StatTable
            nameHeading="Player"
            headings={statKeys.map(capitalizeFirst)}
            rows={orderBy(rows, [row => row.values[0]], ['desc'])}
          />
        ) : (
          <Text color="muted" align="center">
            No stats were entered for this team.
          </Text>
        )}
      </Card>
    </Section>
  );
}
