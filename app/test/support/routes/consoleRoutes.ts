import type {Announcement} from '@pinnie/contract/announcements';
import type {LeagueProgress, LeagueTasks} from '@pinnie/contract/leagues';
import type {Sport} from '@pinnie/contract/sports';
import {buildLeague, createId, IDS, TIMESTAMP} from '../fixtures';

export const SPORT: Sport = {
  id: createId(501),
  name: 'Soccer',
  icon: 'soccer',
  statKeys: ['goals', 'assists'],
  leagueCount: 1,
};

export const ANNOUNCEMENT: Announcement = {
  id: createId(502),
  leagueId: IDS.league,
  leagueName: 'Co-Rec Soccer',
  sportIcon: 'soccer',
  authorId: createId(503),
  authorName: 'Riley Chen',
  authorPhotoUrl: null,
  title: 'Fields are open',
  body: 'See you tonight.',
  createdAt: TIMESTAMP,
  editedAt: null,
};

const LEAGUE_TASKS: LeagueTasks = {
  leagueId: IDS.league,
  leagueName: 'Co-Rec Soccer',
  pendingTeamCount: 3,
  emptiedTeams: [],
};

export const buildProgress = (overrides: Partial<LeagueProgress> = {}): LeagueProgress => ({
  pendingTeamCount: 0,
  approvedTeamCount: 2,
  formingTeamCount: 0,
  freeAgentCount: 0,
  gameCount: 0,
  remainingGameCount: 0,
  untimedGameCount: 0,
  cancelledGameCount: 0,
  playoffCount: 0,
  ...overrides,
});

export const consoleRoutes = {
  'GET /sports': () => [SPORT],
  'GET /leagues/tasks': () => [LEAGUE_TASKS],
  'GET /leagues/:id/progress': () => buildProgress(),
  'GET /leagues/:id/playoffs': () => [],
  'PATCH /leagues/:id': fields => buildLeague(fields),
  'GET /announcements': () => [ANNOUNCEMENT],
  'GET /announcements/:id': () => ANNOUNCEMENT,
  'GET /leagues/:id/announcements': () => [ANNOUNCEMENT],
};
