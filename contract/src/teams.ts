import {object, type InferType} from 'yup';
import {defineBoolean, defineEnum, defineId, defineInteger, defineText} from './fields';
import type {LeagueStatus, LeagueType, RegistrationWindow} from './leagues';
import {LIMITS} from './limits';
import type {RegistrationStatus} from './registrations';

export type TeamRole = 'captain' | 'player';

export interface TeamMember {
  teamId: string;
  userId: string;
  displayName: string;
  photoUrl: string | null;
  role: TeamRole;
  jersey: number | null;
  joinedAt: string;
}

/** A team's relation to one league: it has a registration there, is forming for it, or both. */
export interface LeagueEntry {
  teamId: string;
  teamName: string;
  openToRequests: boolean;
  /** In a completed league, the size of the roster at completion. */
  memberCount: number;
  leagueId: string;
  leagueName: string;
  leagueType: LeagueType;
  leagueStatus: LeagueStatus;
  season: string;
  registrationWindow: RegistrationWindow;
  rosterMin: number;
  /** The league's limit. In a league's team list, a joinable team has its `Team.rosterMax` here. */
  rosterMax: number;
  isForming: boolean;
  registrationId: string | null;
  registrationStatus: RegistrationStatus | null;
  divisionName: string | null;
  hasGames: boolean;
}

/** A member who is also on another team that is approved in the same league. */
export interface RosterConflict {
  userId: string;
  displayName: string;
  otherTeamName: string;
}

export interface LeagueEntryDetails extends LeagueEntry {
  /** Empty without a registration. In a completed league, the roster at completion. */
  roster: TeamMember[];
  /** `conflicts` and `rejectionReason` are given only to the team's members and to admins. */
  conflicts: RosterConflict[];
  rejectionReason: string | null;
  divisionId: string | null;
  registeredAt: string | null;
}

export type RegisteredEntry = LeagueEntryDetails & {registrationId: string};

export interface Team {
  id: string;
  name: string;
  openToRequests: boolean;
  createdBy: string | null;
  /** The current members, longest-serving first. Empty for a deleted team. */
  members: TeamMember[];
  /** The smallest `rosterMax` among the team's active entries. */
  rosterMax: number;
  /** Newest league first. */
  entries: LeagueEntryDetails[];
  /** Null unless the viewer is a member. */
  channelId: string | null;
  /** The secret in the team's shared link. Null unless the viewer is a member. */
  joinCode: string | null;
}

/** A team that the viewer is on. */
export interface OwnTeam {
  id: string;
  name: string;
  role: TeamRole;
  memberCount: number;
  entries: LeagueEntry[];
}

export interface JoinRequest {
  id: string;
  teamId: string;
  userId: string;
  direction: 'request' | 'invite';
  status: 'pending' | 'accepted' | 'declined' | 'cancelled';
  createdAt: string;
}

export interface PendingJoinRequest extends JoinRequest {
  teamName: string;
  /** The leagues of the team's active entries. */
  leagueNames: string[];
  displayName: string;
  photoUrl: string | null;
}

export const teamNameSchema = defineText('Team name', LIMITS.teamNameLength).min(
  LIMITS.teamNameMinLength,
  `Team name needs at least ${LIMITS.teamNameMinLength} characters.`,
);

export const createTeamSchema = object({
  name: teamNameSchema.required('Enter a team name.'),
  openToRequests: defineBoolean('Open to requests'),
  /** The league that the team is forming for. */
  leagueId: defineId('League'),
});
export type CreateTeamRequest = InferType<typeof createTeamSchema>;

export const updateTeamSchema = object({
  name: teamNameSchema,
  openToRequests: defineBoolean('Open to requests'),
  /** The league that the team is forming for; null ends forming. */
  leagueId: defineId('League').nullable(),
});
export type UpdateTeamRequest = InferType<typeof updateTeamSchema>;

export const updateMemberSchema = object({
  role: defineEnum<TeamRole>('Role', ['captain', 'player']),
  jersey: defineInteger('Jersey number', 0, LIMITS.jersey).nullable(),
});
export type UpdateMemberRequest = InferType<typeof updateMemberSchema>;

export const createJoinRequestSchema = object({
  teamId: defineId('Team').required('Choose a team.'),
  userId: defineId('Player'),
  /** Permits a request to a team that is not open to requests. */
  joinCode: defineId('Team link'),
});
export type CreateJoinRequest = InferType<typeof createJoinRequestSchema>;

export const answerJoinRequestSchema = object({
  status: defineEnum('Status', ['accepted', 'declined', 'cancelled']).required('Choose an answer.'),
});
export type AnswerJoinRequest = InferType<typeof answerJoinRequestSchema>;
