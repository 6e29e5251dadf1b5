import type {PlannedGame, Slot} from '@pinnie/contract/scheduling';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {TeamLine} from '../../components/games/TeamLine';
import {Text} from '../../components/Text';
import {joinCaption} from '../../utils/text';
import {formatTime} from '../../utils/time';

/** A game that is left over has no slot. */
export type PreviewedGame = PlannedGame & Partial<Slot>;

export function PlannedGameCard({game}: {game: PreviewedGame}) {
  return (
    <Card gap={6} style={styles.card}>
      <Text variant="caption" color="muted">
        {joinCaption(game.startsAt && formatTime(game.startsAt), game.venue, game.roundName)}
      </Text>
      <TeamLine teamId={game.homeTeamId} name={game.homeName} />
      <TeamLine teamId={game.awayTeamId} name={game.awayName} />
    </Card>
  );
}

const styles = StyleSheet.create({card: {paddingVertical: 12}});
