import {listTeamIds, type Matchup, type Outcome} from '@pinnie/contract/outcomes';

export const NO_RESULT: Outcome = {
  status: 'scheduled',
  homeScore: null,
  awayScore: null,
  forfeitTeamIds: [],
};

/** A forfeit is stored 0–1, and a double forfeit 0–0. */
export function createForfeitOutcome(
  game: Pick<Matchup, 'homeTeamId' | 'awayTeamId'>,
  teamIds: (string | null)[],
): Outcome {
  return {
    status: 'forfeit',
    homeScore: teamIds.includes(game.homeTeamId) ? 0 : 1,
    awayScore: teamIds.includes(game.awayTeamId) ? 0 : 1,
    forfeitTeamIds: listTeamIds(game).filter(teamId => teamIds.includes(teamId)),
  };
}

export function pickOutcome({status, homeScore, awayScore, forfeitTeamIds}: Outcome): Outcome {
  return {status, homeScore, awayScore, forfeitTeamIds};
}
