import type {FreeAgentPost} from '@pinnie/contract/freeAgents';
import type {
  OwnTeam,
  PendingJoinRequest,
  RegisteredEntry,
  Team,
  TeamMember,
} from '@pinnie/contract/teams';
import {buildGame, createId, IDS, TIMESTAMP} from '../fixtures';

export const TEAM_IDS = {
  joinCode: createId(401),
  registration: createId(402),
  channel: createId(403),
  invite: createId(404),
  post: createId(405),
  freeAgent: createId(406),
};

const captain: TeamMember = {
  teamId: IDS.homeTeam,
  userId: IDS.user,
  displayName: 'Maya Okafor',
  photoUrl: null,
  role: 'captain',
  jersey: 10,
  joinedAt: TIMESTAMP,
};

const entry: RegisteredEntry = {
  teamId: IDS.homeTeam,
  teamName: 'Ants',
  openToRequests: true,
  memberCount: 1,
  leagueId: IDS.league,
  leagueName: 'Co-Rec Soccer',
  leagueType: 'league',
  leagueStatus: 'active',
  season: 'Spring 2027',
  registrationWindow: 'closed',
  rosterMin: 1,
  rosterMax: 12,
  isForming: false,
  registrationId: TEAM_IDS.registration,
  registrationStatus: 'approved',
  registeredAt: TIMESTAMP,
  rejectionReason: null,
  divisionId: null,
  divisionName: null,
  hasGames: true,
  roster: [captain],
  conflicts: [],
};

const team: Team = {
  id: IDS.homeTeam,
  name: 'Ants',
  openToRequests: true,
  createdBy: IDS.user,
  members: [captain],
  rosterMax: 12,
  entries: [entry],
  channelId: TEAM_IDS.channel,
  joinCode: TEAM_IDS.joinCode,
};

const ownTeam: OwnTeam = {
  id: team.id,
  name: team.name,
  role: 'captain',
  memberCount: 1,
  entries: [entry],
};

const invite: PendingJoinRequest = {
  id: TEAM_IDS.invite,
  teamId: IDS.awayTeam,
  teamName: 'Block Party',
  leagueNames: ['Spike Night'],
  userId: IDS.user,
  displayName: 'Maya Okafor',
  photoUrl: null,
  direction: 'invite',
  status: 'pending',
  createdAt: TIMESTAMP,
};

const post: FreeAgentPost = {
  id: TEAM_IDS.post,
  leagueId: IDS.league,
  userId: TEAM_IDS.freeAgent,
  displayName: 'Dev Kapoor',
  photoUrl: null,
  position: 'Keeper',
  skill: 4,
  note: '',
  active: true,
  createdAt: TIMESTAMP,
};

export const teamRoutes = {
  'GET /me/teams': () => [ownTeam],
  'GET /me/join-requests': () => [invite],
  'GET /teams/:id': () => team,
  'GET /team-links/:id': () => team,
  'GET /leagues/:id/teams': () => [entry],
  'GET /leagues/:id/teams/:id/games': () => [buildGame()],
  'GET /leagues/:id/registrations': () => [entry],
  'GET /leagues/:id/free-agents': () => [post],
};
