import type {LeagueStatus, LeagueType} from '@pinnie/contract/leagues';
import type {SportIcon} from '@pinnie/contract/sports';
import type {Generated} from 'kysely';

export interface LeagueTables {
  sports: {
    id: Generated<string>;
    schoolId: string;
    name: string;
    icon: SportIcon;
    statKeys: string[];
  };
  leagues: {
    id: Generated<string>;
    schoolId: string;
    sportId: string;
    parentLeagueId: string | null;
    name: string;
    type: LeagueType;
    status: Generated<LeagueStatus>;
    season: string;
    regOpens: string;
    regCloses: string;
    rosterMin: number;
    rosterMax: number;
    maxTeams: number;
    pointsWin: Generated<number>;
    pointsTie: Generated<number>;
    pointsLoss: Generated<number>;
    gameMinutes: Generated<number>;
    completedAt: string | null;
    createdAt: Generated<string>;
  };
  divisions: {id: Generated<string>; leagueId: string; name: string};
  announcements: {
    id: Generated<string>;
    leagueId: string;
    authorId: string | null;
    title: string;
    body: string;
    createdAt: Generated<string>;
    editedAt: string | null;
  };
}
