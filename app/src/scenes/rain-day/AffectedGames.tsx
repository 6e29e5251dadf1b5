import calendarBlankOutline from '@iconify-icons/mdi/calendar-blank-outline';
import weatherPouring from '@iconify-icons/mdi/weather-pouring';
import type {Game} from '@pinnie/contract/games';
import {formatCount} from '@pinnie/contract/wording';
import {useState} from 'react';
import {Button} from '../../components/Button';
import {GameCard} from '../../components/games/GameCard';
import {EmptyState} from '../../components/screen/EmptyState';
import {Section} from '../../components/Section';

const PAGE_SIZE = 20;

export function AffectedGames({games}: {games: Game[]}) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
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
      {games.slice(0, visibleCount).map(game => (
        <GameCard key={game.id} game={game} showsLeague destination={null} />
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
