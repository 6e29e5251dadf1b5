import type {Game} from '@pinnie/contract/games';
import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {Badge} from '../../components/Badge';
import {getStatusBadge} from '../../components/games/gameStatus';
import {Matchup} from '../../components/games/Matchup';
import {ScoreOrTime} from '../../components/games/ScoreOrTime';
import {READABLE_WIDTH} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import {useNow} from '../../utils/useNow';

export function Scoreboard({game}: {game: Game}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const badge = getStatusBadge(game, useNow());
  return (
    <View style={styles.scoreboard}>
      <View style={styles.content}>
        <Matchup
          game={game}
          onPressTeam={teamId => navigation.navigate('Team', {teamId, leagueId: game.leagueId})}>
          <ScoreOrTime game={game} />
          <View style={styles.badge}>{badge && <Badge {...badge} />}</View>
        </Matchup>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  scoreboard: {backgroundColor: palette.scoreboard},
  content: {...READABLE_WIDTH, paddingHorizontal: 12, paddingVertical: 24},
  badge: {marginTop: 4},
}));
