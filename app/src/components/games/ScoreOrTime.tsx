import type {Game} from '@pinnie/contract/games';
import {describeOutcome, hasBegun} from '@pinnie/contract/outcomes';
import moment from 'moment';
import {listGameSides} from '../../utils/gameSides';
import {formatRelativeDay} from '../../utils/time';
import {Row} from '../Flex';
import {Text} from '../Text';
import {ScoreText} from './ScoreText';

// With more digits than this, the largest numerals leave no room for the team names.
const MAX_HUGE_DIGITS = 3;

/** The center of a `Matchup`: the score once the game has begun, and its start time before. */
export function ScoreOrTime({game}: {game: Game}) {
  if (hasBegun(game)) {
    const [home, away] = listGameSides(game);
    const variant =
      `${home.score}${away.score}`.length > MAX_HUGE_DIGITS ? 'numeralLarge' : 'numeralHuge';
    return (
      <Row accessible role="img" aria-label={describeOutcome(game)} gap={6}>
        <ScoreText
          score={home.score}
          variant={variant}
          color={home.hasLost ? 'onScoreboardMuted' : 'onFill'}
        />
        <Text variant={variant} color="onFillMuted">
          –
        </Text>
        <ScoreText
          score={away.score}
          variant={variant}
          color={away.hasLost ? 'onScoreboardMuted' : 'onFill'}
        />
      </Row>
    );
  }
  if (game.startsAt === null || game.status === 'cancelled') {
    return (
      <Text variant="numeralLarge" color="onFill">
        vs
      </Text>
    );
  }
  return (
    <>
      <Text variant="numeralLarge" color="onFill">
        {moment(game.startsAt).format('h:mm')}
        <Text variant="numeral" color="onFill">
          {moment(game.startsAt).format(' A')}
        </Text>
      </Text>
      <Text color="onFill">{formatRelativeDay(game.startsAt)}</Text>
    </>
  );
}
