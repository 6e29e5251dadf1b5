import checkCircleOutline from '@iconify-icons/mdi/check-circle-outline';
import whistleOutline from '@iconify-icons/mdi/whistle-outline';
import {useNavigation} from '@react-navigation/native';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/Card';
import {ToScoreItem} from '../../components/games/ToScoreItem';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {useListGamesToScoreQuery} from '../../repositories/results';

const MAX_CARDS = 6;

export function ToScoreSection() {
  const navigation = useNavigation();
  const {data: games} = useListGamesToScoreQuery();
  if (!games) {
    return null;
  }
  return (
    <Section
      title="To score"
      icon={whistleOutline}
      action={
        games.length > MAX_CARDS && (
          <Button
            label={`See all ${games.length}`}
            variant="link"
            size="small"
            onPress={() => navigation.navigate('ToScore')}
          />
        )
      }>
      {games.slice(0, MAX_CARDS).map((game, index) => (
        <ToScoreItem key={game.id} game={game} previousGame={games[index - 1]} />
      ))}
      {games.length === 0 && (
        <ListCard>
          <ListRow
            icon={checkCircleOutline}
            iconColor="win"
            title="All caught up"
            caption="No game is waiting for a score."
          />
        </ListCard>
      )}
    </Section>
  );
}
