import {object, type InferType} from 'yup';
import {defineBoolean, defineEnum, defineId, defineText} from './fields';
import type {LeagueStatus, RegistrationWindow} from './leagues';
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
  leagueStatus: LeagueStatus;
  season: string;
  registrationWindow: RegistrationWindow;
  rosterMin: number;
  rosterMax: number;
  isForming: boolean;
  registrationId: string | null;
  registrationStatus: RegistrationStatus | null;
  divisionName: string | null;
  hasGames: boolean;
}

export interface Team {
  id: string;
  name: string;
  openToRequests: boolean;
  createdBy: string | null;
  members: TeamMember[];
}

export interface JoinRequest {
  id: string;
  teamId: string;
  userId: string;
  direction: 'request' | 'invite';
  status: 'pending' | 'accepted' | 'declined' | 'cancelled';
  createdAt: string;
}

export const createTeamSchema = object({
  name: defineText('Team name', 30)
    .min(3, 'Team name needs at least 3 characters.')
    .required('Enter a team name.'),
  openToRequests: defineBoolean('Open to requests'),
  leagueId: defineId('League'),
});
export type CreateTeamRequest = InferType<typeof createTeamSchema>;

export const createJoinRequestSchema = object({
  teamId: defineId('Team').required('Choose a team.'),
  userId: defineId('Player'),
});
export type CreateJoinRequest = InferType<typeof createJoinRequestSchema>;

export const answerJoinRequestSchema = object({
  status: defineEnum('Status', ['accepted', 'declined']).required('Choose an answer.'),
});
export type AnswerJoinRequest = InferType<typeof answerJoinRequestSchema>;
