import {object, type InferType} from 'yup';
import {defineBoolean, defineEnum, defineId, defineText} from './fields';
import {LIMITS} from './limits';

export type RegistrationStatus = 'pending' | 'approved' | 'rejected' | 'withdrawn';

export interface Registration {
  id: string;
  leagueId: string;
  teamId: string;
  status: RegistrationStatus;
  divisionId: string | null;
  createdAt: string;
}

export const createRegistrationSchema = object({
  leagueId: defineId('League').required('Choose a league.'),
  teamId: defineId('Team').required('Choose a team.'),
});
export type CreateRegistrationRequest = InferType<typeof createRegistrationSchema>;

export const updateRegistrationSchema = object({
  status: defineEnum('Status', ['approved', 'rejected', 'withdrawn']).required('Choose a status.'),
  /** With `rejected`: the explanation that the team reads. */
  reason: defineText('Reason', LIMITS.rejectionReasonLength),
  /** With `withdrawn`: confirms a `gamesRemaining` refusal. */
  forfeitGames: defineBoolean('Forfeit games'),
});
export type UpdateRegistrationRequest = InferType<typeof updateRegistrationSchema>;

export const assignDivisionSchema = object({
  divisionId: defineId('Division').nullable().defined('Choose a division.'),
});
export type AssignDivisionRequest = InferType<typeof assignDivisionSchema>;
