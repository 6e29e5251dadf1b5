import type {User} from '@pinnie/contract/accounts';
import type {Game} from '@pinnie/contract/games';
import type {League} from '@pinnie/contract/leagues';
import type {InboxNotification} from '@pinnie/contract/notifications';
import type {Standing} from '@pinnie/contract/standings';

export const createId = (serial: number) =>
  `00000000-0000-4000-8000-${String(serial).padStart(12, '0')}`;

export const IDS = {
  school: createId(1),
  user: createId(2),
  league: createId(3),
  homeTeam: createId(4),
  awayTeam: createId(5),
  game: createId(6),
};

export const TIMESTAMP = '2027-03-09T19:00:00.000Z';

export const buildUser = (overrides: Partial<User> = {}): User => ({
  id: IDS.user,
  schoolId: IDS.school,
  schoolName: 'Test University',
  schoolTimeZone: 'UTC',
  displayName: 'Maya Okafor',
  email: 'maya@test.example.edu',
  photoUrl: null,
  isAdmin: true,
  pushToken: null,
  notifyPrefs: {posted: true, moved: true, scored: true, announcements: true, email: true},
  teamIds: [IDS.homeTeam],
  createdAt: TIMESTAMP,
  ...overrides,
});

export const buildLeague = (overrides: Partial<League> = {}): League => ({
  id: IDS.league,
  schoolId: IDS.school,
  name: 'Co-Rec Soccer',
  sport: 'Soccer',
  sportIcon: 'soccer',
  statKeys: ['goals'],
  type: 'league',
  status: 'active',
  season: 'Spring 2027',
  regOpens: '2027-01-01',
  regCloses: '2027-01-15',
  registrationWindow: 'closed',
  rosterMin: 1,
  rosterMax: 12,
  maxTeams: 8,
  teamCount: 2,
  pointsWin: 2,
  pointsTie: 1,
  pointsLoss: 0,
  gameMinutes: 60,
  divisions: [],
  parentLeagueId: null,
  ...overrides,
});

export const buildGame = (overrides: Partial<Game> = {}): Game => ({
  id: IDS.game,
  leagueId: IDS.league,
  leagueName: 'Co-Rec Soccer',
  homeTeamId: IDS.homeTeam,
  awayTeamId: IDS.awayTeam,
  homeName: 'Ants',
  awayName: 'Bees',
  startsAt: TIMESTAMP,
  venue: 'Field 1',
  status: 'scheduled',
  homeScore: null,
  awayScore: null,
  forfeitTeamId: null,
  forfeitTeamIds: [],
  winnerTeamId: null,
  round: 1,
  roundName: 'Round 1',
  bracketSlot: null,
  bracketLabel: null,
  nextGameId: null,
  movedAt: null,
  changeReason: null,
  version: 1,
  updatedAt: TIMESTAMP,
  ...overrides,
});

export const buildFinal = (overrides: Partial<Game> = {}): Game =>
  buildGame({roundName: 'Final', bracketSlot: 0, bracketLabel: 'Final', ...overrides});

export const buildStanding = (overrides: Partial<Standing> = {}): Standing => ({
  teamId: IDS.homeTeam,
  teamName: 'Ants',
  divisionId: null,
  divisionName: null,
  withdrawn: false,
  rank: 1,
  movement: 0,
  gp: 1,
  w: 0,
  l: 0,
  t: 1,
  pts: 1,
  pf: 2,
  pa: 2,
  diff: 0,
  forfeits: 0,
  headToHeadPts: 1,
  aheadBy: null,
  aheadOf: null,
  form: ['T'],
  ...overrides,
});

export const buildNotification = (
  overrides: Partial<InboxNotification> = {},
): InboxNotification => ({
  id: '1',
  kind: 'scored',
  text: 'Final: Ants 5–3 Bees',
  topic: 'Co-Rec Soccer',
  gameId: IDS.game,
  announcementId: null,
  teamId: null,
  leagueId: IDS.league,
  startsAt: TIMESTAMP,
  batchId: null,
  batchSummary: null,
  createdAt: TIMESTAMP,
  readAt: null,
  ...overrides,
});
