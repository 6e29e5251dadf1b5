import type {Game} from '@pinnie/contract/games';
import {hasBegun} from '@pinnie/contract/outcomes';
import {StackActions, useNavigation} from '@react-navigation/native';
import {Button} from '../../components/Button';
import {Row} from '../../components/Flex';
import {GameCard} from '../../components/games/GameCard';
import {ListBody} from '../../components/screen/Body';
import {Footer} from '../../components/screen/Footer';
import {Text} from '../../components/Text';

interface BracketTimesProps {
  leagueId: string;
  games: Game[];
  onReseed(): void;
}

export function BracketTimes({leagueId, games, onReseed}: BracketTimesProps) {
  const navigation = useNavigation();
  return (
    <>
      <ListBody
        data={games}
        ListHeaderComponent={
          <Row gap={12}>
            <Text variant="caption" color="muted" grow>
              Tap a game to set its time and venue, or set them all at once.
            </Text>
            {!games.some(hasBegun) && (
              <Button
                writes
                label="Seed again"
                variant="secondary"
                size="small"
                onPress={onReseed}
              />
            )}
          </Row>
        }
        renderItem={({item: game}) => (
          <GameCard game={game} showsDay destination={hasBegun(game) ? 'Game' : 'MoveGame'} />
        )}
      />
      <Footer>
        {!games.every(hasBegun) && (
          <Button
            writes
            label="Set all times and venues"
            onPress={() => navigation.navigate('GenerateSchedule', {leagueId})}
          />
        )}
        <Button
          label="See the bracket"
          variant="link"
          size="small"
          onPress={() =>
            navigation.dispatch(StackActions.popTo('League', {leagueId, tab: 'bracket'}))
          }
        />
      </Footer>
    </>
  );
}
