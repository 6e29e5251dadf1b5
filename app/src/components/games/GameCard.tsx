import calendarEdit from '@iconify-icons/mdi/calendar-edit';
import chevronRight from '@iconify-icons/mdi/chevron-right';
import pencilOutline from '@iconify-icons/mdi/pencil-outline';
import type {Game} from '@pinnie/contract/games';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import type {ColorName, Tone} from '../../styles/palette';
import {usePalette} from '../../styles/theme';
import {listGameSides} from '../../utils/gameSides';
import {joinCaption} from '../../utils/text';
import {formatRelativeDay, formatTime} from '../../utils/time';
import {useNow} from '../../utils/useNow';
import {Badge} from '../Badge';
import {Card} from '../Card';
import {Crest} from '../Crest';
import {Column, Row} from '../Flex';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {getStatusBadge} from './gameStatus';
import {ScoreText} from './ScoreText';

const STRIPE_COLORS: Partial<Record<Tone, ColorName>> = {
  win: 'win',
  danger: 'danger',
  warning: 'accent',
  neutral: 'outline',
};
const DESTINATION_ICONS = {Game: chevronRight, ScoreEntry: pencilOutline, MoveGame: calendarEdit};
const TIME_COLUMN_WIDTH = 76;
// A longer label would wrap in the time column, so its badge goes above the teams.
const MAX_TIME_COLUMN_BADGE_LENGTH = 9;

interface GameCardProps {
  game: Game;
  showsDay?: boolean;
  showsLeague?: boolean;
  /** The screen that a tap opens; null for a card that cannot be tapped. */
  destination?: keyof typeof DESTINATION_ICONS | null;
}

export const GameCard = memo(function GameCard({
  game,
  showsDay,
  showsLeague,
  destination = 'Game',
}: GameCardProps) {
  const navigation = useNavigation();
  const palette = usePalette();
  const {fontScale} = useWindowDimensions();
  const badge = getStatusBadge(game, useNow());
  const caption = joinCaption(
    showsLeague && game.leagueName,
    game.bracketLabel && game.roundName,
    game.nextGameId && game.bracketLabel,
    game.status === 'cancelled' && game.changeReason,
  );
  const isBadgeWide = badge !== null && badge.label.length > MAX_TIME_COLUMN_BADGE_LENGTH;
  const opensForm = destination !== 'Game';

  return (
    <Card
      writes={opensForm}
      onPress={destination ? () => navigation.navigate(destination, {gameId: game.id}) : undefined}
      style={[
        styles.card,
        {borderLeftColor: palette[STRIPE_COLORS[badge?.tone ?? 'primary'] ?? 'primary']},
      ]}>
      <Row gap={8}>
        <Column
          gap={2}
          align="flex-start"
          style={{width: TIME_COLUMN_WIDTH * Math.min(fontScale, 1.5)}}>
          {showsDay && game.startsAt ? (
            <Text variant="small" color="muted">
              {formatRelativeDay(game.startsAt)}
            </Text>
          ) : null}
          <Text variant="captionStrong">
            {game.startsAt ? formatTime(game.startsAt) : 'Time to be set'}
          </Text>
          {game.venue ? (
            <Text variant="small" color="muted" numberOfLines={2}>
              {game.venue}
            </Text>
          ) : null}
          {badge && !isBadgeWide && <Badge {...badge} />}
        </Column>
        <Column grow gap={4}>
          {(isBadgeWide || caption !== '') && (
            <Row wrap style={styles.captionRow}>
              {isBadgeWide && <Badge {...badge} />}
              <Text variant="small" color="muted" style={styles.caption}>
                {caption}
              </Text>
            </Row>
          )}
          {listGameSides(game).map(({side, teamId, name, score, hasLost}) => {
            const isMuted = hasLost || teamId === null || game.status === 'cancelled';
            return (
              <Row key={side} gap={8} style={styles.side}>
                <Crest teamId={teamId} name={name} size={24} />
                <Text
                  variant={isMuted ? 'body' : 'bodyStrong'}
                  color={isMuted ? 'muted' : 'text'}
                  grow>
                  {name}
                </Text>
                <ScoreText score={score} color={hasLost ? 'muted' : 'text'} />
              </Row>
            );
          })}
        </Column>
        {destination && (
          <Icon source={DESTINATION_ICONS[destination]} color={opensForm ? 'primary' : 'muted'} />
        )}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {paddingVertical: 12, paddingLeft: 12, paddingRight: 8, borderLeftWidth: 4},
  captionRow: {columnGap: 8, rowGap: 2},
  caption: {flexShrink: 1},
  side: {minHeight: 26},
});
