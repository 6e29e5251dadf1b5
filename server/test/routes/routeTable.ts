import {PLAN, START_TIME} from '../scheduling/support';
import {FREE_AGENT_POST} from '../support/teamActions';
import {ANNOUNCEMENT, SPORT} from './routeFixture';

// The expected status for each kind of caller. SUCCESS stands for any status below 400.
export const SUCCESS = 'success';

const expectForAll = status => ({
  noToken: status,
  noSchool: status,
  otherSchoolAdmin: status,
  player: status,
  otherCaptain: status,
  captain: status,
  admin: status,
});

const PUBLIC = expectForAll(SUCCESS);
const SIGNED_IN = {...PUBLIC, noToken: 401};
const ANY_MEMBER = {...SIGNED_IN, noSchool: 403};
const ANY_ADMIN = {...ANY_MEMBER, player: 403, otherCaptain: 403, captain: 403};
const MEMBER = {...ANY_MEMBER, otherSchoolAdmin: 404};
const ADMIN = {...ANY_ADMIN, otherSchoolAdmin: 404};
const CAPTAIN_OR_ADMIN = {...ADMIN, captain: SUCCESS};
const CAPTAIN = {...CAPTAIN_OR_ADMIN, admin: 403};
const CHANNEL_MEMBER = {...MEMBER, otherCaptain: 404, admin: 404};
const AUTHOR = {...CHANNEL_MEMBER, player: 403};

const LEAGUE = {
  name: 'Co-ed Soccer',
  sport: 'Soccer',
  type: 'league',
  status: 'registration',
  season: 'Spring 2030',
  regOpens: '2030-01-01',
  regCloses: '2030-02-01',
  rosterMin: 1,
  rosterMax: 10,
  maxTeams: 8,
  pointsWin: 3,
  pointsTie: 1,
  pointsLoss: 0,
  gameMinutes: 45,
  divisions: [{name: 'West'}],
};
const SLOTS = {
  ...PLAN,
  lastDay: '2030-04-30',
  skipDays: ['2030-03-12'],
  gameMinutes: 45,
  maxGamesPerDay: 2,
};
const ROUND_ROBIN = {...SLOTS, cycleCount: 2, roundCount: 2};
const SLOT = {startsAt: START_TIME, venue: 'Gym', allowClash: false};
const RAIN_DAY = {
  day: '2030-03-05',
  venue: 'Gym',
  action: 'move',
  newDay: '2030-03-06',
  reason: 'Rain',
};
const CONFIRMATION = {version: 1, resetLaterGames: false};
const SCORE = {...CONFIRMATION, homeScore: 5, awayScore: 3, final: true};
const PROFILE = {displayName: 'Sam', pushToken: 'device', notifyPrefs: {email: false}};

function listAccountRows({ids, domain}) {
  const email = `new@${domain}`;
  return [
    ['GET /health', PUBLIC],
    ['POST /auth/start', PUBLIC, [], {email, returnUrl: 'pinnie://sign-in'}],
    ['GET /auth/callback', PUBLIC, [], {state: 'unknown'}],
    ['POST /auth/session', expectForAll(401), [], {email, code: 'wrong', deviceSecret: 'x'}],
    ['DELETE /auth/session', SIGNED_IN],
    ['GET /schools', SIGNED_IN],
    ['GET /me', SIGNED_IN],
    ['PATCH /me', SIGNED_IN, [], PROFILE],
    ['DELETE /me', SIGNED_IN],
    // Past access control, these two are refused for lacking a file and an upgrade.
    ['PUT /me/photo', {...expectForAll(400), noToken: 401, noSchool: 403}],
    ['GET /ws', {...expectForAll(404), noToken: 401, noSchool: 403}],
    ['DELETE /me/photo', ANY_MEMBER],
    ['GET /photos/:id', PUBLIC, [ids.photo]],
    ['GET /users', ANY_MEMBER, [], {search: 'player'}],
    ['GET /admins', ANY_ADMIN],
    ['PUT /admins/:id', ADMIN, [ids.schoolmate]],
    ['DELETE /admins/:id', ADMIN, [ids.secondAdmin]],
  ];
}

function listLeagueRows({ids}) {
  return [
    ['GET /leagues', ANY_MEMBER],
    ['POST /leagues', ANY_ADMIN, [], LEAGUE],
    ['GET /leagues/tasks', ANY_ADMIN],
    ['GET /leagues/:id', MEMBER, [ids.league]],
    [
      'PATCH /leagues/:id',
      ADMIN,
      [ids.league],
      {...LEAGUE, divisions: [{id: ids.division, name: 'North'}]},
    ],
    ['DELETE /leagues/:id', ADMIN, [ids.emptyLeague]],
    ['GET /leagues/:id/playoffs', MEMBER, [ids.league]],
    ['GET /leagues/:id/progress', ADMIN, [ids.league]],
    ['GET /sports', ANY_MEMBER],
    ['POST /sports', ANY_ADMIN, [], SPORT],
    ['PATCH /sports/:id', ADMIN, [ids.sport], SPORT],
    ['DELETE /sports/:id', ADMIN, [ids.sport]],
    ['GET /announcements', ANY_MEMBER, [], {before: undefined}],
    ['GET /announcements/:id', MEMBER, [ids.announcement]],
    ['PATCH /announcements/:id', ADMIN, [ids.announcement], ANNOUNCEMENT],
    ['DELETE /announcements/:id', ADMIN, [ids.announcement]],
    ['GET /leagues/:id/announcements', MEMBER, [ids.league], {before: undefined}],
    ['POST /leagues/:id/announcements', ADMIN, [ids.league], ANNOUNCEMENT],
  ];
}

function listTeamRows({ids}) {
  const team = {name: 'Eels', openToRequests: false, leagueId: ids.emptyLeague};
  const memberIds = [ids.team, ids.teammate];
  const pendingIds = [ids.pendingRegistration];
  return [
    ['GET /me/teams', ANY_MEMBER],
    ['POST /teams', MEMBER, [], team],
    ['GET /teams/:id', MEMBER, [ids.team], {leagueId: undefined}],
    ['PATCH /teams/:id', CAPTAIN_OR_ADMIN, [ids.team], team],
    ['GET /team-links/:id', MEMBER, [ids.joinCode]],
    ['PATCH /teams/:teamId/members/:userId', CAPTAIN_OR_ADMIN, memberIds, {role: 'captain'}],
    ['PATCH /teams/:teamId/members/:userId', CAPTAIN_OR_ADMIN, memberIds, {jersey: 7}],
    ['DELETE /teams/:teamId/members/:userId', CAPTAIN_OR_ADMIN, memberIds],
    ['GET /leagues/:id/teams', MEMBER, [ids.league]],
    ['GET /me/join-requests', ANY_MEMBER],
    ['POST /join-requests', CAPTAIN, [], {teamId: ids.team, userId: ids.schoolmate}],
    ['PATCH /join-requests/:id', CAPTAIN, [ids.joinRequest], {status: 'accepted'}],
    ['GET /leagues/:id/registrations', ADMIN, [ids.league]],
    ['POST /registrations', CAPTAIN, [], {leagueId: ids.emptyLeague, teamId: ids.team}],
    ['PATCH /registrations/:id', ADMIN, pendingIds, {status: 'approved'}],
    ['PATCH /registrations/:id', ADMIN, pendingIds, {status: 'rejected', reason: 'Late'}],
    ['PATCH /registrations/:id', CAPTAIN_OR_ADMIN, pendingIds, {status: 'withdrawn'}],
    [
      'PUT /registrations/:id/division',
      ADMIN,
      [ids.approvedRegistration],
      {divisionId: ids.division},
    ],
    ['GET /leagues/:id/free-agents', MEMBER, [ids.league]],
    ['POST /leagues/:id/free-agents', MEMBER, [ids.emptyLeague], FREE_AGENT_POST],
    ['DELETE /leagues/:id/free-agents/me', MEMBER, [ids.emptyLeague]],
  ];
}

function listSchedulingRows({ids}) {
  const matchup = {leagueId: ids.league, homeTeamId: ids.team, awayTeamId: ids.otherTeam};
  const playoffs = {name: 'Cup', teamIds: [ids.team, ids.otherTeam]};
  return [
    ['POST /games', ADMIN, [], {...matchup, ...SLOT, round: 1}],
    ['PATCH /games/:id', ADMIN, [ids.game], {...SLOT, status: 'cancelled', reason: 'Rain'}],
    ['GET /games/makeups', ANY_ADMIN],
    ['GET /venues', ANY_ADMIN],
    ['GET /rain-day', ANY_ADMIN, [], {day: RAIN_DAY.day, venue: RAIN_DAY.venue}],
    ['POST /rain-day', ANY_ADMIN, [], RAIN_DAY],
    ['GET /leagues/:id/eligible-teams', ADMIN, [ids.league]],
    ['POST /leagues/:id/schedule', ADMIN, [ids.league], ROUND_ROBIN],
    ['POST /leagues/:id/schedule/preview', ADMIN, [ids.league], ROUND_ROBIN],
    ['GET /brackets/first-round', ANY_ADMIN, [], {teamCount: 6}],
    ['GET /leagues/:id/bracket', MEMBER, [ids.tournament]],
    [
      'POST /leagues/:id/bracket',
      ADMIN,
      [ids.tournament],
      {teamIds: [ids.secondSeed, ids.firstSeed]},
    ],
    ['POST /leagues/:id/bracket/schedule', ADMIN, [ids.tournament], SLOTS],
    ['POST /leagues/:id/bracket/schedule/preview', ADMIN, [ids.tournament], SLOTS],
    ['GET /leagues/:id/playoff-field', ADMIN, [ids.league]],
    ['POST /leagues/:id/playoffs', ADMIN, [ids.league], playoffs],
  ];
}

function listResultRows({ids}) {
  const forfeit = {...CONFIRMATION, teamIds: [ids.team]};
  const statLine = {teamId: ids.team, userId: ids.teammate, key: 'goals', value: 1};
  return [
    ['GET /me/games', ANY_MEMBER],
    ['GET /games/to-score', ANY_ADMIN],
    ['GET /games/:id', MEMBER, [ids.game]],
    ['GET /leagues/:id/games', MEMBER, [ids.league]],
    ['GET /leagues/:id/teams/:teamId/games', MEMBER, [ids.league, ids.team]],
    ['POST /games/:id/score', ADMIN, [ids.game], SCORE],
    ['POST /games/:id/score/preview', ADMIN, [ids.game], SCORE],
    ['POST /games/:id/forfeit', ADMIN, [ids.game], forfeit],
    ['POST /games/:id/forfeit/preview', ADMIN, [ids.game], forfeit],
    ['POST /games/:id/reopen', ADMIN, [ids.game], CONFIRMATION],
    ['POST /games/:id/reopen/preview', ADMIN, [ids.game], CONFIRMATION],
    ['GET /games/:id/history', MEMBER, [ids.game]],
    ['GET /games/:id/box-score', MEMBER, [ids.game]],
    ['PATCH /games/:id/box-score', ADMIN, [ids.game], {lines: [statLine]}],
    ['GET /leagues/:id/standings', MEMBER, [ids.league]],
    ['GET /leagues/:id/stats', MEMBER, [ids.league]],
    ['GET /leagues/:id/teams/:teamId/scoring', MEMBER, [ids.league, ids.team]],
    ['GET /players/:id', MEMBER, [ids.teammate]],
    ['GET /notifications', ANY_MEMBER, [], {before: '1000'}],
    ['POST /notifications/read', ANY_MEMBER, [], {id: '1000'}],
  ];
}

function listChatRows({ids}) {
  const page = {after: '0', before: '9', limit: '5'};
  return [
    ['GET /channels', ANY_MEMBER],
    ['GET /channels/:id/messages', CHANNEL_MEMBER, [ids.channel], page],
    ['DELETE /channels/:id/messages/:messageId', AUTHOR, [ids.channel, '1']],
    ['POST /channels/:id/read', CHANNEL_MEMBER, [ids.channel], {messageId: '1'}],
  ];
}

/** Lists a valid request for every route. `input` is the query of a GET, and otherwise the body. */
export function listRouteCases(fixture) {
  return [
    listAccountRows,
    listLeagueRows,
    listTeamRows,
    listSchedulingRows,
    listResultRows,
    listChatRows,
  ]
    .flatMap(listRows => listRows(fixture))
    .map(([route, expectedStatuses, params = [], input = undefined]) => ({
      route,
      expectedStatuses,
      params,
      input,
    }));
}
