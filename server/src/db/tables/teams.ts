import type {RegistrationStatus} from '@pinnie/contract/registrations';
import type {JoinRequest, TeamRole} from '@pinnie/contract/teams';
import type {Generated} from 'kysely';

export interface TeamTables {
  teams: {
    id: Generated<string>;
    schoolId: string;
    name: string;
    openToRequests: Generated<boolean>;
    joinCode: Generated<string>;
    formingLeagueId: string | null;
    createdBy: string | null;
    createdAt: Generated<string>;
    /** A deleted team keeps its row so that its opponents keep their results. */
    deletedAt: string | null;
  };
  teamMembers: {
    id: Generated<string>;
    teamId: string;
    userId: string;
    role: TeamRole;
    jersey: number | null;
    joinedAt: Generated<string>;
    leftAt: string | null;
  };
  joinRequests: {
    id: Generated<string>;
    teamId: string;
    userId: string;
    senderId: string | null;
    direction: JoinRequest['direction'];
    status: Generated<JoinRequest['status']>;
    createdAt: Generated<string>;
  };
  registrations: {
    id: Generated<string>;
    leagueId: string;
    teamId: string;
    status: Generated<RegistrationStatus>;
    divisionId: string | null;
    seed: number | null;
    rejectionReason: string | null;
    createdAt: Generated<string>;
  };
  freeAgentPosts: {
    id: Generated<string>;
    leagueId: string;
    userId: string;
    position: string;
    skill: number;
    note: string;
    active: Generated<boolean>;
    createdAt: Generated<string>;
  };
}
