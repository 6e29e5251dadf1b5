import calendarBlankOutline from '@iconify-icons/mdi/calendar-blank-outline';
import weatherPouring from '@iconify-icons/mdi/weather-pouring';
import type {Game} from '@pinnie/contract/games';
import {formatCount} from '@pinnie/contract/wording';
import {useState} from 'react';
import {Button} from '../../components/Button';
import {GameCard} from '../../components/games/GameCard';
import {Notice} from '../../components/Notice';
import {EmptyState} from '../../components/screen/EmptyState';
import {Section} from '../../components/Section';
import {useNow} from '../../utils/useNow';

const PAGE_SIZE = 20;

export function AffectedGames({games}: {games: Game[]}) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const now = useNow();
  if (games.length === 0) {
    return (
      <EmptyState
        icon={calendarBlankOutline}
        title="No games to change"
        message="Choose another day. Games that have begun stay as they are."
      />
    );
  }
  return (
    <Section title={`${formatCount(games.length, 'game')} affected`} icon={weatherPouring}>
      {games.some(game => game.startsAt !== null && Date.parse(game.startsAt) < now) && (
        <Notice
          tone="warning"
          message="Some start times have passed. If a game was played, tap it and enter its score first."
        />
      )}
      {games.slice(0, visibleCount).map(game => (
        <GameCard key={game.id} game={game} showsLeague />
      ))}
      {visibleCount < games.length && (
        <Button
          label="Show more"
          variant="link"
          size="small"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
