import type {Generated} from 'kysely';

export interface ChatTables {
  channels: {id: Generated<string>; teamId: string | null; leagueId: string | null};
}
