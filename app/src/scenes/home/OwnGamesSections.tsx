import calendarClock from '@iconify-icons/mdi/calendar-clock';
import scoreboardOutline from '@iconify-icons/mdi/scoreboard-outline';
import type {Game} from '@pinnie/contract/games';
import {hasResult} from '@pinnie/contract/outcomes';
import {useNavigation} from '@react-navigation/native';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/Card';
import {GameCard} from '../../components/games/GameCard';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {listLatestResults} from '../../utils/listLatestResults';
import {getLocalDay} from '../../utils/time';
import {NextGameCard} from './NextGameCard';

const MAX_CARDS = 3;

function isUpcoming(game: Game): boolean {
  const isPast = game.startsAt !== null && getLocalDay(game.startsAt) < getLocalDay();
  return game.status === 'live' || (!hasResult(game) && !isPast);
}

export function UpcomingGamesSection({games}: {games: Game[]}) {
  const navigation = useNavigation();
  const upcomingGames = games.filter(isUpcoming);
  const nextGame = upcomingGames.find(game => game.status !== 'cancelled');
  return (
    <Section
      title="Upcoming games"
      icon={calendarClock}
      action={
        <Button
          label="See all"
          aria-label="See all my games"
          variant="link"
          size="small"
          onPress={() => navigation.navigate('MySchedule')}
        />
      }>
      {nextGame && <NextGameCard game={nextGame} />}
      {upcomingGames
        .filter(game => game !== nextGame)
        .slice(0, MAX_CARDS - 1)
        .map(game => (
          <GameCard key={game.id} game={game} showsDay showsLeague />
        ))}
      {upcomingGames.length === 0 && (
        <ListCard>
          <ListRow
            title="Nothing scheduled"
            caption="We'll tell you when your next game is posted."
          />
        </ListCard>
      )}
    </Section>
  );
}

export function LatestResultsSection({games}: {games: Game[]}) {
  const results = listLatestResults(games).slice(0, MAX_CARDS);
  return (
    results.length > 0 && (
      <Section title="Latest results" icon={scoreboardOutline}>
        {results.map(game => (
          <GameCard key={game.id} game={game} showsDay showsLeague />
        ))}
      </Section>
    )
  );
}
