import type {Bracket} from '@pinnie/contract/brackets';
import {Fragment} from 'react';
import {StyleSheet} from 'react-native';
import {Text} from '../../../components/Text';
import {useCurrentUser} from '../../../repositories/currentUser';
import {includesAnyTeam} from '../../../utils/gameSides';
import {Connector} from './Connector';
import {getColumnX} from './geometry';
import {MatchCard} from './MatchCard';

/** The round names, lines and games, positioned absolutely at scale 1. */
export function BracketTree({
  bracket,
  onOpenGame,
}: {
  bracket: Bracket;
  onOpenGame(gameId: string): void;
}) {
  const {teamIds} = useCurrentUser();
  const gamesById = new Map(bracket.games.map(game => [game.id, game]));
  return (
    <>
      {bracket.roundNames.map((name, index) => (
        <Text
          key={name}
          variant="captionStrong"
          color="muted"
          allowFontScaling={false}
          style={[styles.roundName, {left: getColumnX(index + 1)}]}>
          {name}
        </Text>
      ))}
      {bracket.games.map(game => {
        const nextGame = gamesById.get(game.nextGameId ?? '');
        return (
          <Fragment key={game.id}>
            {nextGame && <Connector game={game} nextGame={nextGame} />}
            <MatchCard
              game={game}
              seededTeamIds={bracket.seededTeamIds}
              isOwnGame={includesAnyTeam(game, teamIds)}
              onOpen={onOpenGame}
            />
          </Fragment>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({roundName: {position: 'absolute', top: 16, paddingLeft: 4}});
