import {describeMatchup} from '@pinnie/contract/outcomes';
import type {UpdateGameRequest} from '@pinnie/contract/scheduling';
import type {Viewer} from '@pinnie/server/src/http/viewer';
import {updateLeague} from '@pinnie/server/src/leagues/updateLeague';
import {postGame} from '@pinnie/server/src/scheduling/postGame';
import {updateGame} from '@pinnie/server/src/scheduling/updateGame';
import {createJoinRequest} from '@pinnie/server/src/teams/joinRequests';
import {findTeam, type DemoCampus, type DemoTeam} from './demoCampus';
import {playGame, type StatTotals} from './playGame';
import {getStartTime} from './relativeDates';

type Fixture = [homeName: string, awayName: string, score?: [number, number]];

// Night Owls and Lab Rats are level on 8 points. Night Owls lead on head-to-head despite a worse
// difference, and a Net Results win tonight passes both.
const ROUNDS: Fixture[][] = [
  [
    ['Net Results', 'Office Hours', [4, 1]],
    ['Night Owls', 'Lab Rats', [2, 1]],
    ['Quad Squad', 'Undeclared', [3, 1]],
    ['Extra Credit', 'Pop Quiz', [2, 0]],
  ],
  [
    ['Quad Squad', 'Net Results', [3, 2]],
    ['Extra Credit', 'Night Owls', [2, 1]],
    ['Lab Rats', 'Pop Quiz', [5, 1]],
    ['Undeclared', 'Office Hours'],
  ],
  [
    ['Net Results', 'Extra Credit', [2, 2]],
    ['Night Owls', 'Quad Squad', [3, 1]],
    ['Undeclared', 'Lab Rats', [0, 4]],
    ['Office Hours', 'Pop Quiz', [1, 2]],
  ],
  [
    ['Pop Quiz', 'Net Results', [1, 3]],
    ['Undeclared', 'Night Owls', [1, 3]],
    ['Lab Rats', 'Quad Squad', [2, 1]],
    ['Office Hours', 'Extra Credit', [3, 2]],
  ],
  [
    ['Net Results', 'Undeclared', [5, 1]],
    ['Night Owls', 'Pop Quiz', [4, 1]],
    ['Extra Credit', 'Lab Rats', [1, 3]],
    ['Office Hours', 'Quad Squad'],
  ],
  [
    ['Quad Squad', 'Extra Credit'],
    ['Lab Rats', 'Office Hours'],
    ['Net Results', 'Night Owls'],
    ['Pop Quiz', 'Undeclared'],
  ],
  [
    ['Lab Rats', 'Net Results'],
    ['Office Hours', 'Night Owls'],
    ['Pop Quiz', 'Quad Squad'],
    ['Undeclared', 'Extra Credit'],
  ],
];
const TONIGHT_ROUND = 6;

const CHANGES_BY_MATCHUP: Record<string, UpdateGameRequest> = {
  'Undeclared vs Office Hours': {status: 'cancelled', reason: 'Rained out'},
  'Lab Rats vs Net Results': {
    startsAt: getStartTime(7, 20),
    reason: 'Lab Rats have an evening midterm',
  },
};

const FREE_AGENT_POSTS = [
  {position: 'Goalkeeper', skill: 4, note: 'Back from a semester abroad. I have my own gloves.'},
  {position: 'Midfield', skill: 3, note: "Happy to fill in when you're short."},
];

const getSoccerTotals: StatTotals = goals => ({
  goals,
  assists: Math.max(0, goals - 1),
  saves: 2 + (goals % 4),
});

/** A league in mid-season. `knownMembers` play for Net Results, and the admin for Office Hours. */
export async function seedSoccerLeague(campus: DemoCampus, knownMembers: Viewer[]) {
  const {db, admin} = campus;
  const {id: leagueId} = await campus.openLeague({name: 'Co-Rec Soccer', sport: 'Soccer'});
  const membersByTeamName: Record<string, Viewer[]> = {
    'Net Results': knownMembers,
    'Office Hours': [await campus.addStudent(), admin],
  };
  const teams: DemoTeam[] = [];
  for (const name of new Set(ROUNDS.flat().map(([homeName]) => homeName))) {
    const team = await campus.addTeam(name, leagueId, 8, membersByTeamName[name]);
    teams.push(await campus.approveTeam(leagueId, team));
  }
  await updateLeague(db, admin, leagueId, {status: 'active'});
  await campus.backdateRegistration(leagueId, -40);
  await campus.addFreeAgents(leagueId, FREE_AGENT_POSTS);
  await createJoinRequest(db, await campus.addStudent(), {
    teamId: findTeam(teams, 'Net Results').id,
  });

  for (const [roundIndex, fixtures] of ROUNDS.entries()) {
    const round = roundIndex + 1;
    for (const [index, [homeName, awayName, score]] of fixtures.entries()) {
      const game = await postGame(db, admin, {
        leagueId,
        round,
        homeTeamId: findTeam(teams, homeName).id,
        awayTeamId: findTeam(teams, awayName).id,
        startsAt: getStartTime((round - TONIGHT_ROUND) * 7, 18 + Math.floor(index / 2)),
        venue: `North Field ${(index % 2) + 1}`,
      });
      if (score) {
        await playGame(campus, game, score, teams, getSoccerTotals);
      }
      const change = CHANGES_BY_MATCHUP[describeMatchup(game)];
      if (change) {
        await updateGame(db, admin, game.id, change);
      }
    }
  }
  return {leagueId, teams};
}
