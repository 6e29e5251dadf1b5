import {object, type InferType} from 'yup';
import {defineEnum, defineId} from './fields';

export type RegistrationStatus = 'pending' | 'approved' | 'rejected' | 'withdrawn';

export interface Registration {
  id: string;
  leagueId: string;
  teamId: string;
  status: RegistrationStatus;
  createdAt: string;
}

export const createRegistrationSchema = object({
  leagueId: defineId('League').required('Choose a league.'),
  teamId: defineId('Team').required('Choose a team.'),
});
export type CreateRegistrationRequest = InferType<typeof createRegistrationSchema>;

export const updateRegistrationSchema = object({
  status: defineEnum('Status', ['approved']).required('Choose a status.'),
});
