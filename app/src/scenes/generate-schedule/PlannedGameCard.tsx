import type {PlannedGame, Slot} from '@pinnie/contract/scheduling';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {Crest} from '../../components/Crest';
import {Row} from '../../components/Flex';
import {Text} from '../../components/Text';
import {joinCaption} from '../../utils/text';
import {formatTime} from '../../utils/time';

/** A game that is left over has no slot. */
export type PreviewedGame = PlannedGame & Partial<Slot>;

function TeamLine({teamId, name}: {teamId: string | null; name: string}) {
  return (
    <Row gap={8}>
      <Crest teamId={teamId} name={name} size={24} />
      <Text variant={teamId ? 'bodyStrong' : 'body'} color={teamId ? 'text' : 'muted'} grow>
        {name}
      </Text>
    </Row>
  );
}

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
