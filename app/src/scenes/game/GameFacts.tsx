import calendarClock from '@iconify-icons/mdi/calendar-clock';
import flagOutline from '@iconify-icons/mdi/flag-outline';
import mapMarkerOutline from '@iconify-icons/mdi/map-marker-outline';
import messageAlertOutline from '@iconify-icons/mdi/message-alert-outline';
import tournament from '@iconify-icons/mdi/tournament';
import trophyOutline from '@iconify-icons/mdi/trophy-outline';
import type {Game} from '@pinnie/contract/games';
import {describeOutcome} from '@pinnie/contract/outcomes';
import {useNavigation} from '@react-navigation/native';
import {ListCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {formatLongDay, formatTime} from '../../utils/time';

export function GameFacts({game}: {game: Game}) {
  const navigation = useNavigation();
  const {startsAt, leagueId, changeReason} = game;
  const isBracketGame = game.bracketLabel !== null;
  return (
    <ListCard>
      {game.status === 'forfeit' && (
        <ListRow
          icon={flagOutline}
          iconColor="warning"
          title={describeOutcome(game)}
          caption="A forfeit counts as a 0–1 loss"
        />
      )}
      {changeReason && (
        <ListRow
          icon={messageAlertOutline}
          iconColor="warning"
          title={changeReason}
          caption={game.status === 'cancelled' ? 'Why it was cancelled' : 'Why it moved'}
        />
      )}
      <ListRow
        icon={calendarClock}
        title={startsAt ? `${formatLongDay(startsAt)}, ${formatTime(startsAt)}` : 'Time to be set'}
        caption={game.roundName}
      />
      <ListRow icon={mapMarkerOutline} title={game.venue ?? 'Venue to be set'} caption="Venue" />
      <ListRow
        icon={isBracketGame ? tournament : trophyOutline}
        title={game.leagueName}
        caption={isBracketGame ? 'See the bracket' : 'See the standings'}
        onPress={() =>
          navigation.navigate(
            'League',
            {leagueId, tab: isBracketGame ? 'bracket' : 'standings'},
            {pop: true},
          )
        }
      />
    </ListCard>
  );
}
