import mapMarker from '@iconify-icons/mdi/map-marker';
import type {Game} from '@pinnie/contract/games';
import {useNavigation} from '@react-navigation/native';
import moment from 'moment';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {Row} from '../../components/Flex';
import {getStatusBadge} from '../../components/games/gameStatus';
import {Matchup} from '../../components/games/Matchup';
import {ScoreOrTime} from '../../components/games/ScoreOrTime';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {RADIUS} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import {joinCaption} from '../../utils/text';
import {useNow} from '../../utils/useNow';

function describeTiming(game: Game, now: number): string {
  const start = moment(game.startsAt);
  const isUpcoming = game.status === 'scheduled' && start.isAfter(now);
  return joinCaption(getStatusBadge(game, now)?.label, isUpcoming && `In ${start.from(now, true)}`);
}

export function NextGameCard({game}: {game: Game}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const timing = describeTiming(game, useNow());
  return (
    <Card style={styles.card} onPress={() => navigation.navigate('Game', {gameId: game.id})}>
      <Row gap={8}>
        <Text variant="caption" color="onFill" grow>
          {joinCaption(game.leagueName, game.roundName)}
        </Text>
        {timing ? (
          <View style={styles.timing}>
            <Text variant="smallStrong" color="scoreboard">
              {timing}
            </Text>
          </View>
        ) : null}
      </Row>
      <Matchup game={game}>
        <ScoreOrTime game={game} />
      </Matchup>
      <Row gap={4} justify="center">
        <Icon source={mapMarker} size={18} color="onFill" />
        <Text variant="caption" color="onFill" style={styles.venue}>
          {game.venue ?? 'Venue to be set'}
        </Text>
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(palette => ({
  card: {backgroundColor: palette.primaryFill},
  timing: {
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.accent,
  },
  venue: {flexShrink: 1},
}));
