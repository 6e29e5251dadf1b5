import type {Bracket} from '@pinnie/contract/brackets';
import {Fragment} from 'react';
import {useCurrentUser} from '../../../repositories/currentUser';
import {includesAnyTeam} from '../../../utils/gameSides';
import {Connector} from './Connector';
import {MatchCard} from './MatchCard';

interface BracketTreeProps {
  bracket: Bracket;
  onOpenGame(gameId: string): void;
}

/** The games and the lines between them, positioned absolutely at scale 1. */
export function BracketTree({bracket, onOpenGame}: BracketTreeProps) {
  const {teamIds} = useCurrentUser();
  const gamesById = new Map(bracket.games.map(game => [game.id, game]));
  return (
    <>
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
