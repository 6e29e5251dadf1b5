import trophy from '@iconify-icons/mdi/trophy';
import type {Game} from '@pinnie/contract/games';
import {getTeamName} from '@pinnie/contract/outcomes';
import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Crest} from '../../../components/Crest';
import {Column, Row} from '../../../components/Flex';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {READABLE_WIDTH, SCREEN_PADDING} from '../../../styles/layout';
import {createThemedStyles} from '../../../styles/theme';
import {listGameSides} from '../../../utils/gameSides';

function describeVictory(final: Game): string {
  const [home, away] = listGameSides(final);
  const [winner, loser] = home.hasLost ? [away, home] : [home, away];
  const result = final.status === 'forfeit' ? 'by forfeit' : `${winner.score}–${loser.score}`;
  return `Won ${result} against ${loser.name}`;
}

export function ChampionCard({final, teamId}: {final: Game; teamId: string}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const name = getTeamName(final, teamId);
  return (
    <View style={styles.container}>
      <Card
        aria-label={`Champions: ${name}`}
        style={styles.card}
        onPress={() => navigation.navigate('Team', {teamId, leagueId: final.leagueId})}>
        <Row gap={12}>
          <Crest teamId={teamId} name={name} size={52} />
          <Column grow>
            <Text variant="captionStrong" color="accent">
              Champions
            </Text>
            <Text variant="heading" color="onFill">
              {name}
            </Text>
            <Text variant="caption" color="onScoreboardMuted">
              {describeVictory(final)}
            </Text>
          </Column>
          <Icon source={trophy} size={40} color="accent" />
        </Row>
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  container: {...READABLE_WIDTH, paddingHorizontal: SCREEN_PADDING, paddingTop: SCREEN_PADDING},
  card: {backgroundColor: palette.scoreboard},
}));
