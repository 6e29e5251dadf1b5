import {getBracket} from '@pinnie/server/src/brackets/getBracket';
import type {Viewer} from '@pinnie/server/src/http/viewer';
import {updateLeague} from '@pinnie/server/src/leagues/updateLeague';
import {createPlayoffs} from '@pinnie/server/src/scheduling/createPlayoffs';
import {getPlayoffField} from '@pinnie/server/src/scheduling/playoffField';
import {postGame} from '@pinnie/server/src/scheduling/postGame';
import {updateGame} from '@pinnie/server/src/scheduling/updateGame';
import type {DemoCampus, DemoTeam} from './demoCampus';
import {playGame, type StatTotals} from './playGame';
import {getCurrentSeason, getPreviousSeason, getStartTime} from './relativeDates';

// Strongest first.
const TEAM_NAMES = [
  'Blitz Scholars',
  'Hail Marys',
  "The Dean's List",
  'Fourth and Long',
  'Gap Year',
  'Study Break',
];

const getFootballTotals: StatTotals = points => ({
  touchdowns: Math.floor(points / 6),
  interceptions: points % 3,
});

async function seedFinishedSeason(campus: DemoCampus, knownMembers: Viewer[]) {
  const {db, admin} = campus;
  const {id: leagueId} = await campus.openLeague({
    name: 'Flag Football',
    sport: 'Flag football',
    season: getPreviousSeason(),
    maxTeams: 6,
  });
  const teams: DemoTeam[] = [];
  for (const name of TEAM_NAMES) {
    const members = teams.length === 0 ? [await campus.addStudent(), ...knownMembers] : [];
    teams.push(
      await campus.approveTeam(leagueId, await campus.addTeam(name, leagueId, 7, members)),
    );
  }
  await updateLeague(db, admin, leagueId, {status: 'active'});

  const pairs = teams.flatMap((home, index) => teams.slice(index + 1).map(away => ({home, away})));
  for (const [index, {home, away}] of pairs.entries()) {
    // A stride coprime with the number of games spreads each team's games over the season.
    const startsAt = getStartTime(-60 + ((index * 4) % pairs.length) * 3, 16);
    const game = await postGame(db, admin, {
      leagueId,
      homeTeamId: home.id,
      awayTeamId: away.id,
      startsAt,
      venue: 'South Turf',
    });
    await playGame(
      campus,
      game,
      [20 + (index % 3) * 7, 12 + (index % 2) * 6],
      teams,
      getFootballTotals,
    );
  }
  await campus.backdateRegistration(leagueId, -65);
  await updateLeague(db, admin, leagueId, {status: 'completed'});
  return {leagueId, teams};
}

/** A finished season, and its six-team playoffs with the first round played. */
export async function seedFlagFootball(campus: DemoCampus, knownMembers: Viewer[]) {
  const {db, admin} = campus;
  const {leagueId, teams} = await seedFinishedSeason(campus, knownMembers);
  const field = await getPlayoffField(db, admin, leagueId);
  const {id: playoffsId} = await createPlayoffs(db, admin, leagueId, {
    name: 'Flag Football Playoffs',
    teamIds: field.teams.map(team => team.teamId),
  });
  await updateLeague(db, admin, playoffsId, {season: getCurrentSeason()});
  await campus.backdateRegistration(playoffsId, -10);

  const {games} = await getBracket(db, admin, playoffsId);
  for (const [index, game] of games.entries()) {
    const startsAt = getStartTime((game.round ?? 1) * 5 - 8, 14 + (index % 2));
    await updateGame(db, admin, game.id, {startsAt, venue: 'South Turf'});
    if (game.round === 1) {
      await playGame(campus, game, [13 + index * 14, 20], teams, getFootballTotals);
    }
  }
  return {football: {leagueId, teams}, playoffs: {leagueId: playoffsId, teams}};
}
