import type {Game} from '@pinnie/contract/games';
import {describeMatchup, describeOutcome, hasBegun} from '@pinnie/contract/outcomes';
import {memo} from 'react';
import {Crest} from '../../../components/Crest';
import {Row} from '../../../components/Flex';
import {getStatusBadge} from '../../../components/games/gameStatus';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {RADIUS} from '../../../styles/layout';
import {createThemedStyles} from '../../../styles/theme';
import {listGameSides} from '../../../utils/gameSides';
import {joinCaption} from '../../../utils/text';
import {formatShortDateTime} from '../../../utils/time';
import {useNow} from '../../../utils/useNow';
import {getMatchCenter, MATCH_SIZE} from './geometry';

// A longer name is set smaller, on up to three lines.
const MAX_FULL_SIZE_NAME_LENGTH = 18;
const SEED_DIGIT_WIDTH = 7;

interface MatchCardProps {
  game: Game;
  seededTeamIds: string[];
  isOwnGame: boolean;
  onOpen(gameId: string): void;
}

/** Its size is fixed by the layout, so its text ignores the system font scale; users zoom instead. */
export const MatchCard = memo(function MatchCard({
  game,
  seededTeamIds,
  isOwnGame,
  onOpen,
}: MatchCardProps) {
  const styles = useStyles();
  const {x, y} = getMatchCenter(game);
  const time = game.startsAt ? formatShortDateTime(game.startsAt) : 'Time to be set';
  const statusLabel = getStatusBadge(game, useNow())?.label;
  const status = statusLabel && statusLabel !== 'Moved' ? statusLabel : time;
  const seedWidth = String(seededTeamIds.length).length * SEED_DIGIT_WIDTH;

  return (
    <Touchable
      aria-label={`${game.bracketLabel}: ${hasBegun(game) ? describeOutcome(game) : `${describeMatchup(game)}, ${status}`}`}
      // Keyboard focus would scroll the clipped viewport; the list view is for keyboards.
      tabIndex={-1}
      onPress={() => onOpen(game.id)}
      style={[
        styles.card,
        isOwnGame && styles.ownCard,
        {left: x - MATCH_SIZE.width / 2, top: y - MATCH_SIZE.height / 2},
      ]}>
      {listGameSides(game).map(({side, teamId, name, score, hasLost}) => {
        const isMuted = hasLost || teamId === null;
        const color = isMuted ? 'muted' : 'text';
        const isLongName = name.length > MAX_FULL_SIZE_NAME_LENGTH;
        return (
          <Row key={side} gap={5} grow>
            <Text
              variant="small"
              color="muted"
              align="center"
              allowFontScaling={false}
              style={{minWidth: seedWidth}}>
              {teamId && seededTeamIds.indexOf(teamId) + 1}
            </Text>
            <Crest teamId={teamId} name={name} size={20} />
            <Text
              variant={isMuted ? 'caption' : 'captionStrong'}
              color={color}
              numberOfLines={isLongName ? 3 : 2}
              allowFontScaling={false}
              grow
              style={isLongName ? styles.longName : styles.name}>
              {name}
            </Text>
            <Text variant="numeral" color={color} allowFontScaling={false}>
              {score}
            </Text>
          </Row>
        );
      })}
      <Row style={styles.footer}>
        <Text
          variant="small"
          color={game.status === 'live' ? 'danger' : 'muted'}
          numberOfLines={1}
          allowFontScaling={false}
          grow>
          {joinCaption(game.nextGameId && game.bracketLabel, status)}
        </Text>
      </Row>
    </Touchable>
  );
});

const useStyles = createThemedStyles(palette => ({
  card: {
    ...MATCH_SIZE,
    position: 'absolute',
    paddingHorizontal: 8,
    paddingTop: 3,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    borderColor: palette.card,
    backgroundColor: palette.card,
    boxShadow: `0 1px 3px ${palette.shadow}`,
  },
  ownCard: {borderColor: palette.primary},
  name: {lineHeight: 18},
  longName: {fontSize: 11, lineHeight: 12, paddingBottom: 1},
  footer: {height: 24, marginTop: 2, borderTopWidth: 1, borderColor: palette.line},
}));
