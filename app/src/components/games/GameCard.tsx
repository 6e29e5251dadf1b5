import calendarEdit from '@iconify-icons/mdi/calendar-edit';
import chevronRight from '@iconify-icons/mdi/chevron-right';
import pencilOutline from '@iconify-icons/mdi/pencil-outline';
import type {Game} from '@pinnie/contract/games';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {useIsWideWindow} from '../../styles/layout';
import type {ColorName, Tone} from '../../styles/palette';
import {usePalette} from '../../styles/theme';
import {useIsNarrowWindow} from '../../styles/useIsNarrowWindow';
import {listGameSides} from '../../utils/gameSides';
import {joinCaption} from '../../utils/text';
import {formatRelativeDay, formatTime} from '../../utils/time';
import {useNow} from '../../utils/useNow';
import {Badge, type BadgeProps} from '../Badge';
import {Card} from '../Card';
import {Column, Row} from '../Flex';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {getStatusBadge} from './gameStatus';
import {ScoreText} from './ScoreText';
import {TeamLine} from './TeamLine';

const STRIPE_COLORS: Partial<Record<Tone, ColorName>> = {
  win: 'win',
  danger: 'danger',
  warning: 'accent',
  neutral: 'outline',
};
const DESTINATION_ICONS = {Game: chevronRight, ScoreEntry: pencilOutline, MoveGame: calendarEdit};
const TIME_COLUMN_WIDTH = 76;
const WIDE_TIME_COLUMN_WIDTH = 140;
// A longer label would wrap in the time column, so its badge goes above the teams.
const MAX_TIME_COLUMN_BADGE_LENGTH = 9;

interface TimeColumnProps {
  day: string | null;
  time: string;
  venue: string | null;
  badge: BadgeProps | null;
}

function TimeColumn({day, time, venue, badge}: TimeColumnProps) {
  const {fontScale} = useWindowDimensions();
  const width = useIsWideWindow() ? WIDE_TIME_COLUMN_WIDTH : TIME_COLUMN_WIDTH;
  return (
    <Column gap={2} align="flex-start" style={{width: width * fontScale}}>
      {day !== null && (
        <Text variant="small" color="muted">
          {day}
        </Text>
      )}
      <Text variant="captionStrong">{time}</Text>
      {venue !== null && (
        <Text variant="small" color="muted" numberOfLines={2}>
          {venue}
        </Text>
      )}
      {badge && <Badge {...badge} />}
    </Column>
  );
}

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
  const isNarrow = useIsNarrowWindow();
  const day = showsDay && game.startsAt ? formatRelativeDay(game.startsAt) : null;
  const time = game.startsAt ? formatTime(game.startsAt) : 'Time to be set';
  const badge = getStatusBadge(game, useNow());
  const caption = joinCaption(
    showsLeague && game.leagueName,
    game.bracketLabel && game.roundName,
    game.nextGameId && game.bracketLabel,
    game.status === 'cancelled' && game.changeReason,
  );
  const isBadgeAboveTeams =
    badge !== null && (isNarrow || badge.label.length > MAX_TIME_COLUMN_BADGE_LENGTH);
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
        {!isNarrow && (
          <TimeColumn
            day={day}
            time={time}
            venue={game.venue}
            badge={isBadgeAboveTeams ? null : badge}
          />
        )}
        <Column grow gap={4}>
          {isNarrow && <Text variant="captionStrong">{joinCaption(day, time, game.venue)}</Text>}
          {(isBadgeAboveTeams || caption !== '') && (
            <Row wrap style={styles.captionRow}>
              {isBadgeAboveTeams && <Badge {...badge} />}
              <Text variant="small" color="muted" style={styles.caption}>
                {caption}
              </Text>
            </Row>
          )}
          {listGameSides(game).map(({side, teamId, name, score, hasLost}) => (
            <TeamLine
              key={side}
              teamId={teamId}
              name={name}
              isMuted={hasLost || game.status === 'cancelled'}>
              <ScoreText score={score} color={hasLost ? 'muted' : 'text'} />
            </TeamLine>
          ))}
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
});
